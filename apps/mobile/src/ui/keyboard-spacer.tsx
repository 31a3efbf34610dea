import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Lets the end of a list scroll above the keyboard, which resizes the window on neither platform. */
export function KeyboardSpacer() {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View style={{ height }} />;
}
