import { useWindowDimensions } from 'react-native';

const REGULAR_PHONE_WIDTH = 375;

/** On a narrow window, a row shrinks or omits its leading picture to leave width for its text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < REGULAR_PHONE_WIDTH;
}
