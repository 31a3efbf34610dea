import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from './tokens';

/** Whether the system's text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
