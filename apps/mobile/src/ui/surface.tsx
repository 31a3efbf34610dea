import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme';

type SurfaceColor = 'surface' | 'background';

const SurfaceColorContext = createContext<SurfaceColor>('background');

/** A colored view that tells the controls inside it which color they must contrast with. */
export function Surface({
  color = 'surface',
  style,
  ...viewProps
}: ViewProps & { color?: SurfaceColor }) {
  const { colors } = useTheme();
  return (
    <SurfaceColorContext value={color}>
      <View {...viewProps} style={[{ backgroundColor: colors[color] }, style]} />
    </SurfaceColorContext>
  );
}

/** Returns the background color of a control: `fill` on a surface, otherwise `surface`. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return use(SurfaceColorContext) === 'surface' ? colors.fill : colors.surface;
}
