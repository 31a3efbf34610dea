import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { useFontStyle, type FontWeight, type TextVariant } from './typography';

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
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const fontStyle = useFontStyle(variant, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        fontStyle,
        { color: colors[color] },
        styles[align],
        tabular && styles.tabular,
        ltr && styles.ltr,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
  tabular: { fontVariant: ['tabular-nums'] },
  ltr: { writingDirection: 'ltr' },
});
