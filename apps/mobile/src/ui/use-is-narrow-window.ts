import { useWindowDimensions } from 'react-native';

import { useWindowSizeClass } from './use-window-size-class';

/** A tablet holds the navigation rail and two columns, each as wide as a regular phone. */
const REGULAR_WIDTHS = { phone: 375, tablet: 850 };

/** On a narrow window, a row shrinks or omits its leading picture to leave width for its text. */
export function useIsNarrowWindow(): boolean {
  const sizeClass = useWindowSizeClass();
  return useWindowDimensions().width < REGULAR_WIDTHS[sizeClass];
}
