import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@shoe-repair/domain/color-tokens';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

interface Theme {
  colors: ColorTokens;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Evaluates `createStyles` once per theme and returns a hook that selects the active result. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ColorTokens) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_COLORS);
  const darkStyles = createStyles(DARK_COLORS);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
