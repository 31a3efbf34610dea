import { useLingui } from '@lingui/react/macro';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../ui/text-field';
import { FormTextField } from './form-text-field';

type FormCustomerNameFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'autoFocus' | 'enterKeyHint' | 'labelHidden' | 'onSubmitEditing' | 'submitBehavior'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
};

export function FormCustomerNameField<Values extends FieldValues, Output>(
  fieldProps: FormCustomerNameFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      {...fieldProps}
      label={t`Name`}
      placeholder={t`Customer's name`}
      icon={UserRound}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
