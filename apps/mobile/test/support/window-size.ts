import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindowSize(windowSize: { width: number; height: number; fontScale?: number }) {
  const metrics = { scale: 2, fontScale: 1, ...windowSize };
  Dimensions.set({ window: metrics, screen: metrics });
}
