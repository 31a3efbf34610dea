import { addPaymentEndpoint } from '@shoe-repair/contract/payments';
import { annotatePhotoEndpoint, declarePhotosEndpoint } from '@shoe-repair/contract/photos';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { editReceiptEndpoint, getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { appendMissingAnnotations } from '@shoe-repair/domain/photo-annotation';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api/use-api';
import { useDependencies } from '../../../app-dependencies';
import { useHasPermission } from '../../../session/membership-context';
import type { ReceiptFormOutput } from '../receipt-form-schema';
import { useStoreSavedReceipt } from './use-store-saved-receipt';

/**
 * Applies a form to the receipt that is already saved under its id, as far as the member may.
 * Each attempt starts from the server's state, so a retry adds no photo or payment twice.
 */
export function useUpdateSavedReceipt() {
  const { callEndpoint } = useApi();
  const { generateId } = useDependencies();
  const canEditReceipts = useHasPermission('editReceipts');
  const storeSavedReceipt = useStoreSavedReceipt();

  function editContent({ id: receiptId, version }: Receipt, input: ReceiptFormOutput) {
    const { orderDate, pickupDate, notes, items } = input;
    const content = { orderDate, pickupDate, notes, items };
    const eventId = generateId();
    return callEndpoint(editReceiptEndpoint, { receiptId, eventId, version, ...content });
  }

  async function declareNewPhotos(savedReceipt: Receipt, input: ReceiptFormOutput) {
    let receipt = savedReceipt;
    for (const { id: itemId, photos } of savedReceipt.items) {
      const formPhotoIds = input.items.find((item) => item.id === itemId)?.photoIds ?? [];
      const photoIds = formPhotoIds.filter((id) => !photos.some((photo) => photo.id === id));
      if (photoIds.length > 0) {
        const request = { receiptId: receipt.id, eventId: generateId(), itemId, photoIds };
        receipt = await callEndpoint(declarePhotosEndpoint, request);
      }
    }
    return receipt;
  }

  async function addNewAnnotations(savedReceipt: Receipt, input: ReceiptFormOutput) {
    let receipt = savedReceipt;
    for (const { id: itemId, photos } of savedReceipt.items) {
      const formAnnotations = input.items.find((item) => item.id === itemId)?.photoAnnotations;
      for (const { id: photoId, annotations: baseAnnotations } of photos) {
        const annotations = appendMissingAnnotations(baseAnnotations, formAnnotations?.[photoId]);
        if (annotations.length > baseAnnotations.length) {
          receipt = await callEndpoint(annotatePhotoEndpoint, {
            receiptId: receipt.id,
            eventId: generateId(),
            photoId,
            baseAnnotations,
            annotations,
          });
        }
      }
    }
    return receipt;
  }

  return useMutation({
    async mutationFn(input: ReceiptFormOutput) {
      const savedReceipt = await callEndpoint(getReceiptEndpoint, { receiptId: input.id });
      const receipt = canEditReceipts
        ? await editContent(savedReceipt, input)
        : await addNewAnnotations(await declareNewPhotos(savedReceipt, input), input);
      return input.payment && receipt.payments.length === 0
        ? callEndpoint(addPaymentEndpoint, { receiptId: receipt.id, ...input.payment })
        : receipt;
    },
    onSuccess: storeSavedReceipt,
  });
}
