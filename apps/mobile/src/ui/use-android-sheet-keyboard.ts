import { useEffect } from 'react';
import { Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SHEET_ENTER_DURATION_MS } from './use-sheet-animation';

/**
 * On Android, `autoFocus` runs before a modal's window has focus, so the system drops its request
 * for the keyboard. This hook repeats the request after the sheet's entry animation.
 */
export function useAndroidSheetKeyboard(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const timeoutId = setTimeout(showKeyboardForFocusedInput, SHEET_ENTER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}

function showKeyboardForFocusedInput(): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (input && !KeyboardController.isVisible()) {
    // `focus` has no effect on the focused input.
    input.blur();
    input.focus();
  }
}
