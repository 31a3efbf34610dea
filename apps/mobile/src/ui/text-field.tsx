import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import { Field } from './field';
import { Input, type NativeInputProps } from './input';

export type TextFieldProps = NativeInputProps & {
  label: string;
  /** Leaves `label` to screen readers. */
  labelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps the left-to-right order of a phone number, code or email address in an RTL layout. */
  ltr?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
};

export function TextField({
  label,
  labelHidden,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={labelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <Input
        {...inputProps}
        label={label}
        invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
      />
    </Field>
  );
}
