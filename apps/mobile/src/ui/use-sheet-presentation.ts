import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useModalLock } from './modal-lock';

export const SHEET_EXIT_DURATION_MS = 180;

/** iOS never calls `onDismiss` for a modal that it failed to present. */
const DISMISS_TIMEOUT_MS = 300;

/**
 * Sequences a sheet's native modal: acquire the lock, present, animate out once `visible` is
 * false, dismiss, then release the lock and call `onDismissed`.
 */
export function useSheetPresentation(visible: boolean, onDismissed?: () => void) {
  const { hasLock, releaseLock } = useModalLock(visible);
  const [isDismissing, setIsDismissing] = useState(false);
  const isClosing = hasLock && (!visible || isDismissing);

  function finishDismissal() {
    releaseLock();
    setIsDismissing(false);
    onDismissed?.();
  }

  const advanceDismissal = useEffectEvent(() => {
    // Only iOS dismisses asynchronously, and reports completion through the modal's `onDismiss`.
    if (Platform.OS === 'ios' && !isDismissing) {
      setIsDismissing(true);
    } else {
      finishDismissal();
    }
  });

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  useEffect(() => {
    if (!isClosing) {
      return;
    }
    const timeoutId = setTimeout(
      () => {
        advanceDismissal();
      },
      isDismissing ? DISMISS_TIMEOUT_MS : SHEET_EXIT_DURATION_MS,
    );
    return () => {
      clearTimeout(timeoutId);
    };
  }, [isClosing, isDismissing]);

  return { isMounted: hasLock, isDismissing, finishDismissal };
}
