import { useLingui } from '@lingui/react/macro';
import { EMAIL_CODE_LENGTH, emailCodeSchema } from '@shoe-repair/contract/auth';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '../../ui/text-field';

interface EmailCodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called as soon as the typed, pasted or autofilled text is a whole code. */
  onComplete?: () => void;
}

export function EmailCodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: EmailCodeFieldProps<Values, Output>) {
  const { t } = useLingui();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeText(text: string) {
    const code = emailCodeSchema.safeParse(text);
    onChange(code.data ?? text);
    if (code.success && code.data !== value) {
      onComplete?.();
    }
  }

  // There is no `maxLength`, because it would truncate a code that is pasted with spaces.
  return (
    <TextField
      ref={ref}
      label={t({ message: 'Code', comment: 'The digits that were sent by email' })}
      labelHidden
      placeholder={'•'.repeat(EMAIL_CODE_LENGTH)}
      value={value}
      onChangeText={changeText}
      error={fieldState.error?.message}
      ltr
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontSize: 28,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
