import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { cancelReceiptEndpoint } from '@shoe-repair/contract/receipts';
import type { PaymentMethod } from '@shoe-repair/domain/payment';
import { useApi } from '../../api/use-api';
import { Sheet } from '../../ui/sheet';
import { showSuccessToast } from '../../ui/toast';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';
import { CancelReceiptForm } from './cancel-receipt-form';

interface CancelReceiptSheetProps {
  /** The receipt as it was when the sheet opened, or `null` while the sheet is closed. */
  receipt: Receipt | null;
  onClose: () => void;
}

export function CancelReceiptSheet({ receipt, onClose }: CancelReceiptSheetProps) {
  const { t } = useLingui();
  const cancelReceipt = useCancelReceipt(onClose);
  return (
    <Sheet visible={receipt !== null} title={t`Cancel this receipt?`} onClose={onClose}>
      {receipt && (
        <CancelReceiptForm
          receipt={receipt}
          pending={cancelReceipt.isPending}
          onSubmit={(refundMethod) => cancelReceipt.mutate({ receipt, refundMethod })}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

function useCancelReceipt(onReceiptChanged: () => void) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  return useReceiptMutation<{ receipt: Receipt; refundMethod: PaymentMethod | null }>({
    sendRequest: ({ receipt, refundMethod }, requestId) =>
      callEndpoint(cancelReceiptEndpoint, {
        receiptId: receipt.id,
        eventId: requestId,
        version: receipt.version,
        refund: refundMethod && { id: requestId, amount: receipt.paidAmount, method: refundMethod },
      }),
    onSaved: ({ receipt: { number: receiptNumber } }) =>
      showSuccessToast(t`Receipt ${receiptNumber} cancelled.`),
    onReceiptChanged,
  });
}
