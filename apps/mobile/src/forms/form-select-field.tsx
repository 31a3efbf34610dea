import { useLingui } from '@lingui/react/macro';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { Option } from '../ui/option-list';
import { SelectField } from '../ui/select-field';

interface FormSelectFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  options: readonly Option<string>[];
  hint?: string;
  disabled?: boolean;
  /** Called after the user has chosen a different value. */
  onValueChange?: (value: string) => void;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...selectFieldProps
}: FormSelectFieldProps<Values, Output>) {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string) {
    if (value !== field.value) {
      field.onChange(value);
      onValueChange?.(value);
    }
  }

  return (
    <SelectField
      {...selectFieldProps}
      placeholder={t({ message: 'Choose', comment: 'Placeholder of an empty selection field' })}
      value={field.value}
      onChange={changeValue}
      error={fieldState.invalid ? t`Choose one from the list.` : undefined}
    />
  );
}
