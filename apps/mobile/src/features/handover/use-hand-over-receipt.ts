import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { handOverReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { useApi } from '../../api/use-api';
import { useFormat } from '../../i18n/use-format';
import { showSuccessToast } from '../../ui/toast';
import type { Tender } from '../payments/use-tender-form';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';

export interface Handover {
  /** `null` when the customer pays nothing at handover. */
  tender: Tender | null;
  unpaidBalance: number;
}

export function useHandOverReceipt(onReceiptChanged: () => void) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  const format = useFormat();
  return useReceiptMutation<Handover & { receipt: ReceiptSummary }>({
    sendRequest: ({ receipt, tender, unpaidBalance }, requestId) =>
      callEndpoint(handOverReceiptEndpoint, {
        receiptId: receipt.id,
        eventId: requestId,
        payment: tender && { id: requestId, amount: tender.amount, method: tender.method },
        confirmedBalance: unpaidBalance,
      }),
    onSaved: ({ receipt: { number: receiptNumber }, tender }) => {
      if (tender && tender.change > 0) {
        const change = format.formatAmount(tender.change);
        showSuccessToast(t`Receipt ${receiptNumber} handed over. Give ${change} in change.`);
      } else {
        showSuccessToast(t`Receipt ${receiptNumber} handed over.`);
      }
    },
    onReceiptChanged,
  });
}
