import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { changeReceiptStatusEndpoint } from '@shoe-repair/contract/receipts';
import { useApi } from '../../api/use-api';
import { showSuccessToast } from '../../ui/toast';
import { openReadyPreview } from './open-ready-preview';
import { useReceiptMutation } from './use-receipt-mutation';

interface StatusChange {
  receipt: ReceiptSummary;
  status: 'open' | 'ready';
}

/** A change to `ready` continues to the preview of the ready-for-pickup message. */
export function useChangeReceiptStatus() {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  return useReceiptMutation<StatusChange>({
    sendRequest: ({ receipt, status }, eventId) =>
      callEndpoint(changeReceiptStatusEndpoint, { receiptId: receipt.id, eventId, status }),
    onSaved: ({ receipt: { id, number: receiptNumber }, status }) => {
      if (status === 'ready') {
        openReadyPreview(id);
      } else {
        showSuccessToast(t`Receipt ${receiptNumber} is open again.`);
      }
    },
  });
}
