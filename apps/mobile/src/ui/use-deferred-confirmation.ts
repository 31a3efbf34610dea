import { useState } from 'react';

/**
 * Spread `sheetProps` on a `ConfirmSheet`. `onConfirmed` runs after the native modal has been
 * dismissed, so it may unmount the sheet or its screen.
 */
export function useDeferredConfirmation(onConfirmed: () => void) {
  const [status, setStatus] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function runIfConfirmed() {
    if (status === 'confirmed') {
      onConfirmed();
    }
  }

  return {
    openSheet: () => setStatus('open'),
    sheetProps: {
      visible: status === 'open',
      onConfirm: () => setStatus('confirmed'),
      onClose: () => setStatus('closed'),
      onDismissed: runIfConfirmed,
    },
  };
}
