import { createContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface ScreenLayout {
  /** Limits the width of the header, the content and the footer's content. */
  widthStyle?: StyleProp<ViewStyle>;
  /** 0 when the screen has no `Footer`. */
  footerHeight: number;
  setFooterHeight?: (height: number) => void;
}

export const ScreenContext = createContext<ScreenLayout>({ footerHeight: 0 });
