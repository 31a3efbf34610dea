import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Chip } from '../ui/chip';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';

type FormPhoneFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'autoFocus' | 'enterKeyHint' | 'hint' | 'labelHidden' | 'onSubmitEditing' | 'submitBehavior'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
};

/** A customer's phone. While it is empty, "No phone" sets it to `null`; typing undoes that. */
export function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormPhoneFieldProps<Values, Output>) {
  const { t } = useLingui();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const hasNoPhone = value === null;

  function toggleNoPhone() {
    onChange(hasNoPhone ? '' : null);
    Keyboard.dismiss();
  }

  return (
    <TextField
      enterKeyHint="done"
      {...textFieldProps}
      ref={ref}
      label={t`Phone`}
      placeholder={hasNoPhone ? undefined : t`Phone`}
      icon={hasNoPhone ? PhoneOff : Phone}
      ltr
      inputMode="tel"
      autoComplete="off"
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      trailing={
        !value && (
          <Chip
            role="checkbox"
            label={t`No phone`}
            selected={hasNoPhone}
            onPress={toggleNoPhone}
            style={[styles.chip, !hasNoPhone && styles.unselectedChip]}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { maxWidth: '45%', marginEnd: -SPACING.md },
  unselectedChip: { backgroundColor: colors.fill },
}));
