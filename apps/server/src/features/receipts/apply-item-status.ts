import { ApiError } from '@shoe-repair/contract/api-error';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { listActiveItems, type ItemStatus } from '@shoe-repair/domain/item-status';
import { isActiveStatus, type ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { insertReceiptEvent, type IdempotentRequest } from './receipt-events.ts';
import { syncReceiptStatus } from './sync-receipt-status.ts';
import { updateReceiptRow } from './update-receipt-row.ts';

interface ItemStatusChange {
  status: ItemStatus;
  /** Defaults to all active items, which is recorded as an event of the whole receipt. */
  itemIds?: string[];
}

export function assertItemStatusChangeAllowed(
  receipt: Receipt,
  { status, itemIds }: ItemStatusChange,
): void {
  if (!itemIds || !isActiveStatus(receipt.status)) {
    assertStatusChangeAllowed(receipt.status, status);
    return;
  }
  for (const itemId of itemIds) {
    const item = receipt.items.find(({ id }) => id === itemId);
    if (!item) {
      throw new ApiError('notFound', `item ${itemId} does not exist on receipt ${receipt.id}`);
    }
    assertStatusChangeAllowed(item.status, status);
  }
}

/** Applies a change that `assertItemStatusChangeAllowed` has accepted to a locked receipt. */
export async function applyItemStatus(
  context: MemberContext,
  receipt: Receipt,
  { status, itemIds }: ItemStatusChange,
  request: IdempotentRequest,
): Promise<void> {
  const changedIds = itemIds ?? listActiveItems(receipt.items).map((item) => item.id);
  await context.transaction
    .updateTable('items')
    .set({ status })
    .where('id', 'in', changedIds)
    .execute();
  const items = receipt.items.map((item) =>
    changedIds.includes(item.id) ? { ...item, status } : item,
  );
  if (!itemIds) {
    await syncReceiptStatus(context, { ...receipt, items }, request);
    return;
  }

  const itemNumbers = items.flatMap(({ id }, index) => (itemIds.includes(id) ? [index + 1] : []));
  await updateReceiptRow(context, receipt.id);
  await insertReceiptEvent(
    context,
    receipt.id,
    { type: 'itemStatusChanged', status, itemNumbers },
    request,
  );
  await syncReceiptStatus(context, { ...receipt, items });
}

function assertStatusChangeAllowed(currentStatus: ReceiptStatus, status: ItemStatus): void {
  if (!isActiveStatus(currentStatus) || currentStatus === status) {
    throw new ApiError('invalidStatus', `status cannot change from ${currentStatus} to ${status}`);
  }
}
