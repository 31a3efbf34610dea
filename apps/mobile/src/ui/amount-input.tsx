import { StyleSheet, useWindowDimensions } from 'react-native';

import { Input, type NativeInputProps } from './input';
import { Text } from './text';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';

/** The advance of a tabular digit in semibold body text. */
const DIGIT_WIDTH = 10.5;
const MIN_CHARACTER_COUNT = 3;

type AmountInputProps = NativeInputProps & {
  /** Read by screen readers; not displayed. */
  label: string;
  value: string;
  prefix?: string;
  suffix?: string;
  invalid?: boolean;
};

function Affix({ text }: { text?: string }) {
  if (!text) {
    return null;
  }
  return (
    <Text weight="semibold" color="textMuted">
      {text}
    </Text>
  );
}

/** A compact input that grows with `value`. The caller parses the text and shows any error. */
export function AmountInput({ prefix, suffix, ...inputProps }: AmountInputProps) {
  const { fontScale } = useWindowDimensions();
  const { value, placeholder } = inputProps;
  const characterCount = Math.max(value.length, placeholder?.length ?? 0, MIN_CHARACTER_COUNT);
  const width = characterCount * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Input
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      hitSlop={SPACING.xl}
      {...inputProps}
      ltr
      align={prefix ? 'start' : 'end'}
      weight="semibold"
      leading={<Affix text={prefix} />}
      trailing={<Affix text={suffix} />}
      frameStyle={styles.frame}
      inputStyle={[styles.input, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    gap: 3,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: 10,
    paddingEnd: 10,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  input: { flexGrow: 0, fontVariant: ['tabular-nums'] },
});
