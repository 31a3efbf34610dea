import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '../../forms/form-text-field';
import { useReceiptFormContext } from './use-receipt-form';

export function NotesField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useLingui();
  const { control } = useReceiptFormContext();
  return (
    <FormTextField
      control={control}
      name="notes"
      label={t`Notes`}
      hint={t`Notes are printed on the customer's receipt.`}
      multiline
      autoFocus={autoFocus}
    />
  );
}
