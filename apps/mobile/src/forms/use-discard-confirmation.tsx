import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { DiscardSheet } from './discard-sheet';

/**
 * Asks before the screen is removed with unsaved input, whether by a button, Android's back
 * button or the iOS back gesture. Render `discardSheet`, and call `allowRemoval` before
 * navigating away after a save.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean, onDiscard?: () => void) {
  const [isRemovalAllowed, setIsRemovalAllowed] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(
    hasUnsavedInput && !isRemovalAllowed,
    setBlockedNavigation,
  );

  function allowRemoval() {
    setIsRemovalAllowed(true);
    disablePrevention();
  }

  // Runs after dismissal, so that the pop transition does not overlap the native modal.
  function resumeNavigation() {
    if (isRemovalAllowed) {
      onDiscard?.();
      blockedNavigation?.repeat();
    }
  }

  const discardSheet = (
    <DiscardSheet
      visible={blockedNavigation !== null && !isRemovalAllowed}
      onConfirm={allowRemoval}
      onClose={() => setBlockedNavigation(null)}
      onDismissed={resumeNavigation}
    />
  );
  return { discardSheet, allowRemoval };
}
