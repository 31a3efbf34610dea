import { useLingui } from '@lingui/react/macro';
import { addPaymentEndpoint } from '@shoe-repair/contract/payments';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useApi } from '../../api/use-api';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { Sheet } from '../../ui/sheet';
import { showSuccessToast } from '../../ui/toast';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';
import { BalanceDisplay } from './balance-display';
import { TenderFields } from './tender-fields';
import { useTenderForm, type Tender } from './use-tender-form';

interface AddPaymentSheetProps {
  /** The receipt as it was when the sheet opened, or `null` while the sheet is closed. */
  receipt: ReceiptSummary | null;
  onClose: () => void;
}

export function AddPaymentSheet({ receipt, onClose }: AddPaymentSheetProps) {
  const { t } = useLingui();
  const addPayment = useAddPayment(onClose);
  return (
    <Sheet visible={receipt !== null} title={t`Add payment`} onClose={onClose}>
      {receipt && (
        <AddPaymentForm
          balance={receipt.balance}
          pending={addPayment.isPending}
          onSubmit={(tender) => addPayment.mutate({ receipt, tender })}
        />
      )}
    </Sheet>
  );
}

interface AddPaymentFormProps {
  balance: number;
  pending: boolean;
  onSubmit: (tender: Tender) => void;
}

function AddPaymentForm({ balance, pending, onSubmit }: AddPaymentFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { form, tender } = useTenderForm(balance);
  const amount = tender && format.formatAmount(tender.amount);
  return (
    <>
      <BalanceDisplay balance={balance} />
      <TenderFields form={form} tender={tender} />
      <SaveButton
        label={
          amount ? t({ message: `Take ${amount}`, comment: 'Accept a payment' }) : t`Take payment`
        }
        pending={pending}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );
}

function useAddPayment(onReceiptChanged: () => void) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  const format = useFormat();
  return useReceiptMutation<{ receipt: ReceiptSummary; tender: Tender }>({
    sendRequest: ({ receipt, tender: { amount, method } }, id) =>
      callEndpoint(addPaymentEndpoint, { receiptId: receipt.id, id, amount, method }),
    onSaved: ({ tender }) => {
      const change = format.formatAmount(tender.change);
      showSuccessToast(
        tender.change > 0 ? t`Payment added. Give ${change} in change.` : t`Payment added.`,
      );
    },
    onReceiptChanged,
  });
}
