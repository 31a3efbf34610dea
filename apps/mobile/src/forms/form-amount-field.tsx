import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { AmountField, type AmountFieldProps } from './amount-field';

type FormAmountFieldProps<Values extends FieldValues, Output> = Omit<
  AmountFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
};

/** The field's value is text; `createAmountTextSchema` converts it to minor units. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...amountFieldProps
}: FormAmountFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <AmountField
      {...amountFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
