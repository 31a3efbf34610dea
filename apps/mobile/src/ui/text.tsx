import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { MAX_FONT_SCALES, useFontStyle, type FontWeight, type TextVariant } from './typography';
import { useIsRtl } from './use-interface-language';

// Android ignores the `writingDirection` style, whereas Unicode isolates work on every platform.
const LTR_ISOLATE_START = '\u2066';
const ISOLATE_END = '\u2069';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Uses fixed-width digits, for amounts in a column. */
  tabular?: boolean;
  /** Keeps the left-to-right order of a phone number, code or email address in an RTL layout. */
  ltr?: boolean;
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  tabular = false,
  ltr = false,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const fontStyle = useFontStyle(variant, weight);
  const isIsolated = useIsRtl() && ltr;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[fontStyle, { color: colors[color] }, styles[align], tabular && styles.tabular, style]}
    >
      {isIsolated && LTR_ISOLATE_START}
      {children}
      {isIsolated && ISOLATE_END}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
  tabular: { fontVariant: ['tabular-nums'] },
});
