import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';
import { SPACING } from './tokens';

interface FieldProps {
  label?: string;
  error?: string | null;
  /** Hidden while there is an `error`. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({ label, error, hint, style, children }: FieldProps) {
  const hasMessage = Boolean(error) || hint !== undefined;
  return (
    <View style={[styles.field, hasMessage && styles.withMessage, style]}>
      {label !== undefined && (
        <Text variant="small" weight="semibold" color="textMuted" style={styles.caption}>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="small" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  withMessage: { paddingBottom: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
});
