import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WINDOW_HEIGHT = 500;

/** In landscape on a phone, or with large text, a footer above the keyboard would hide the input. */
export function useCanPinFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) >= MIN_WINDOW_HEIGHT;
}
