import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
const TABLET_MIN_HEIGHT = 480;

/** A phone in landscape and a narrow split-screen window on a tablet both count as `phone`. */
export function useWindowSizeClass(): 'phone' | 'tablet' {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT ? 'tablet' : 'phone';
}
