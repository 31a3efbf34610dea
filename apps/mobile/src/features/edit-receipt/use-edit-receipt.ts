import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { editReceiptEndpoint, getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import type { PaymentMethod } from '@shoe-repair/domain/payment';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useRequestId } from '../../api/use-request-id';
import type { ReceiptFormOutput } from '../receipt-form/receipt-form-schema';
import { useStoreSavedReceipt } from '../receipt-form/submission/use-store-saved-receipt';

export interface Refund {
  amount: number;
  method: PaymentMethod;
}

/** If `baseReceipt` is stale, nothing is saved: the result is the latest receipt with `isConflict`. */
export function useEditReceipt({ id: receiptId, version }: Receipt) {
  const { callEndpoint } = useApi();
  const { requestId, renewRequestId } = useRequestId();
  const storeSavedReceipt = useStoreSavedReceipt();

  return useMutation({
    async mutationFn({ input, refund }: { input: ReceiptFormOutput; refund?: Refund }) {
      const { orderDate, pickupDate, notes, items } = input;
      try {
        const receipt = await callEndpoint(editReceiptEndpoint, {
          receiptId,
          eventId: requestId,
          version,
          orderDate,
          pickupDate,
          notes,
          items,
          refund: refund && { id: requestId, ...refund },
        });
        return { receipt, isConflict: false };
      } catch (error) {
        // `idConflict` means that an earlier attempt was saved, but its response was lost.
        if (!hasErrorCode(error, 'versionConflict', 'idConflict')) {
          throw error;
        }
        return { receipt: await callEndpoint(getReceiptEndpoint, { receiptId }), isConflict: true };
      }
    },
    onSuccess({ receipt }) {
      storeSavedReceipt(receipt);
      renewRequestId();
    },
  });
}
