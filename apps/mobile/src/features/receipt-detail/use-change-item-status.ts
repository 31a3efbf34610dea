import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { changeReceiptStatusEndpoint } from '@shoe-repair/contract/receipts';
import { useApi } from '../../api/use-api';
import { showSuccessToast } from '../../ui/toast';
import { openReadyPreview } from '../receipts/open-ready-preview';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';

/** Marking the last open item ready continues to the preview of the ready-for-pickup message. */
export function useChangeItemStatus(itemId: string, itemNumber: number) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  return useReceiptMutation<{ receipt: ReceiptSummary; status: 'open' | 'ready' }>({
    sendRequest: ({ receipt, status }, eventId) =>
      callEndpoint(changeReceiptStatusEndpoint, {
        receiptId: receipt.id,
        eventId,
        status,
        itemIds: [itemId],
      }),
    onSaved: ({ status }, savedReceipt) => {
      if (savedReceipt.status === 'ready') {
        openReadyPreview(savedReceipt.id);
      } else if (status === 'ready') {
        showSuccessToast(t`Item ${itemNumber} is ready.`, {
          label: t({ message: 'Notify', comment: 'Tell the customer that the job is ready' }),
          onPress: () => openReadyPreview(savedReceipt.id),
        });
      } else {
        showSuccessToast(t`Item ${itemNumber} is open again.`);
      }
    },
  });
}
