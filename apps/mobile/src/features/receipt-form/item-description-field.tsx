import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '../../forms/form-text-field';
import type { TextFieldProps } from '../../ui/text-field';
import { useReceiptFormContext } from './use-receipt-form';

type ItemDescriptionFieldProps = { itemIndex: number } & Pick<
  TextFieldProps,
  'autoFocus' | 'enterKeyHint' | 'hint' | 'labelHidden' | 'onSubmitEditing'
>;

export function ItemDescriptionField({ itemIndex, ...fieldProps }: ItemDescriptionFieldProps) {
  const { t } = useLingui();
  const { control } = useReceiptFormContext();
  return (
    <FormTextField
      enterKeyHint="done"
      {...fieldProps}
      control={control}
      name={`items.${itemIndex}.description`}
      label={t`Description`}
      placeholder={t`For example, brown leather boots`}
    />
  );
}
