import { useState, type ComponentProps } from 'react';
import { Sheet } from '../ui/sheet';
import { DiscardSheet } from './discard-sheet';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedInput: boolean };

/** A sheet that asks before the backdrop, a drag or the back button discards its input. */
export function FormSheet({ hasUnsavedInput, onClose, children, ...sheetProps }: FormSheetProps) {
  const [discardState, setDiscardState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function closeIfConfirmed() {
    if (discardState === 'confirmed') {
      onClose();
    }
  }

  return (
    <Sheet {...sheetProps} onClose={hasUnsavedInput ? () => setDiscardState('open') : onClose}>
      {children}
      <DiscardSheet
        visible={discardState === 'open'}
        onConfirm={() => setDiscardState('confirmed')}
        onClose={() => setDiscardState('closed')}
        onDismissed={closeIfConfirmed}
      />
    </Sheet>
  );
}
