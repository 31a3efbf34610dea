import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { getTagImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { getReceiptQueryKey } from '../receipts/receipt-cache';
import { useImageActions } from '../sharing/use-image-actions';

/** Also caches the receipt for its detail screen. Idle while `token` is `null`. */
export function useScannedReceiptQuery(token: string | null) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();

  async function getScannedReceipt(scannedToken: string) {
    const receipt = await callEndpoint(getScannedReceiptEndpoint, { token: scannedToken });
    queryClient.setQueryData(getReceiptQueryKey(receipt.id), receipt);
    return receipt;
  }

  return useQuery({
    queryKey: ['scannedReceipt', token],
    queryFn: token === null ? skipToken : () => getScannedReceipt(token),
    gcTime: 0,
  });
}

/** Opens the share sheet, which lists printer apps, with one tag per item of the receipts. */
export function usePrintTags() {
  const { buildRequest, callEndpoint } = useApi();
  const { downloads } = useDependencies();
  const { shareImages } = useImageActions();

  function downloadTags({ id: receiptId, number, items }: ReceiptSummary) {
    return items.map(({ id: itemId }, index) =>
      downloads.downloadFile(
        buildRequest(getTagImageEndpoint, { receiptId, itemId }),
        `tag-${number}-${index + 1}.png`,
      ),
    );
  }

  return useMutation({
    async mutationFn(receiptIds: string[]) {
      const receipts = await Promise.all(
        receiptIds.map((receiptId) => callEndpoint(getReceiptEndpoint, { receiptId })),
      );
      await shareImages(await Promise.all(receipts.flatMap(downloadTags)));
    },
  });
}
