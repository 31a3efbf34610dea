import type { Receipt } from '@shoe-repair/contract/receipt';
import { deriveReceiptStatus, hasItemAwaitingPickup } from '@shoe-repair/domain/item-status';
import type { MemberContext } from '../../http/context.ts';
import { applyStatusTransition } from './apply-status-transition.ts';
import type { IdempotentRequest } from './receipt-events.ts';
import { updateReceiptRow } from './update-receipt-row.ts';

/** Moves a locked receipt to the status of `receipt.items`, which have just been written. */
export async function syncReceiptStatus(
  context: MemberContext,
  receipt: Receipt,
  request?: IdempotentRequest,
): Promise<void> {
  if (receipt.rackLocation !== null && !hasItemAwaitingPickup(receipt)) {
    await updateReceiptRow(context, receipt.id, { rackLocation: null });
  }
  const status = deriveReceiptStatus(receipt.items);
  if (receipt.status === 'open' && status === 'handedOver') {
    await applyStatusTransition(context, receipt, 'ready');
    await applyStatusTransition(context, { id: receipt.id, status: 'ready' }, status, request);
  } else if (receipt.status !== status) {
    await applyStatusTransition(context, receipt, status, request);
  }
}
