import { ApiError } from '@shoe-repair/contract/api-error';
import { canChangeStatus, type ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { insertReceiptEvent, type IdempotentRequest } from './receipt-events.ts';
import { updateReceiptRow } from './update-receipt-row.ts';

const EVENT_TYPE_BY_STATUS = {
  open: 'reopened',
  ready: 'markedReady',
  handedOver: 'handedOver',
  cancelled: 'cancelled',
} as const;

/** Moves a locked receipt to `status` and inserts the receipt event. */
export async function applyStatusTransition(
  context: MemberContext,
  receipt: { id: string; status: ReceiptStatus },
  status: ReceiptStatus,
  request?: IdempotentRequest,
): Promise<void> {
  if (!canChangeStatus(receipt.status, status)) {
    throw new ApiError('invalidStatus', `status cannot change from ${receipt.status} to ${status}`);
  }
  const columnsByStatus = {
    open: { readyAt: null },
    ready: { readyAt: context.currentTime },
    handedOver: { handedOverAt: context.currentTime },
    cancelled: { rackLocation: null },
  };
  await updateReceiptRow(context, receipt.id, { status, ...columnsByStatus[status] });
  await insertReceiptEvent(context, receipt.id, { type: EVENT_TYPE_BY_STATUS[status] }, request);
}
