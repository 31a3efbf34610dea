import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../ui/field-error';
import { Text } from '../ui/text';
import { SPACING } from '../ui/tokens';
import { useLargeTextStyle } from '../ui/use-large-text-style';
import { CurrencyInput, type CurrencyInputProps } from './currency-input';

export type AmountFieldProps = Omit<CurrencyInputProps, 'invalid'> & {
  error?: string;
  /** A control shown before the input, such as a reset button. */
  accessory?: ReactNode;
};

/** A row with `label` at the start and the input at the end. */
export function AmountField({ error, accessory, ...inputProps }: AmountFieldProps) {
  const largeTextStyle = useLargeTextStyle();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text weight="semibold" style={[styles.label, largeTextStyle]}>
          {inputProps.label}
        </Text>
        <View style={styles.controls}>
          {accessory}
          <CurrencyInput {...inputProps} invalid={Boolean(error)} accessibilityHint={error} />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  label: { flexGrow: 1, flexBasis: '30%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
