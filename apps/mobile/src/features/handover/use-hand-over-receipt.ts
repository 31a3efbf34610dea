import { plural, t } from '@lingui/core/macro';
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

interface HandoverVariables extends Handover {
  receipt: ReceiptSummary;
  /** `undefined` hands over every active item. */
  itemIds: string[] | undefined;
}

export function useHandOverReceipt(onReceiptChanged: (receiptId: string) => void) {
  const { callEndpoint } = useApi();
  const format = useFormat();
  return useReceiptMutation<HandoverVariables>({
    sendRequest: ({ receipt, itemIds, tender, unpaidBalance }, requestId) =>
      callEndpoint(handOverReceiptEndpoint, {
        receiptId: receipt.id,
        eventId: requestId,
        itemIds,
        payment: tender && { id: requestId, amount: tender.amount, method: tender.method },
        confirmedBalance: unpaidBalance,
      }),
    onSaved: ({ receipt, itemIds, tender }) => {
      const change = tender && tender.change > 0 ? format.formatAmount(tender.change) : null;
      showSuccessToast(
        itemIds
          ? describePartialHandover(itemIds.length, change)
          : describeHandover(receipt.number, change),
      );
    },
    onReceiptChanged,
  });
}

function describeHandover(receiptNumber: number, change: string | null): string {
  return change
    ? t`Receipt ${receiptNumber} handed over. Give ${change} in change.`
    : t`Receipt ${receiptNumber} handed over.`;
}

function describePartialHandover(itemCount: number, change: string | null): string {
  return change
    ? plural(itemCount, {
        one: `# item handed over. Give ${change} in change.`,
        other: `# items handed over. Give ${change} in change.`,
      })
    : plural(itemCount, { one: '# item handed over.', other: '# items handed over.' });
}
