import { randomUUID } from 'node:crypto';
import { recordMessageOpenedEndpoint } from '@shoe-repair/contract/customer-messages';
import { setRackLocationEndpoint } from '@shoe-repair/contract/receipts';
import { buildItemInput, changeStatus, createReceipt, handOverReceipt } from './receipts.ts';

export async function createReadyReceipt(member, overrides) {
  const receipt = await createReceipt(member, overrides);
  return changeStatus(member, receipt.id, 'ready');
}

/** Three items of 30 each. `member` needs the Premium plan. */
export function createThreeItemReceipt(member, overrides = {}) {
  const items = ['Brown boots', 'Black pumps', 'Handbag'].map((description) =>
    buildItemInput(member, { servicePrice: 3_000, description }),
  );
  return createReceipt(member, { items, ...overrides });
}

export function changeItemStatus(member, receipt, itemIndexes, status) {
  return changeStatus(member, receipt.id, status, { itemIds: getItemIds(receipt, itemIndexes) });
}

/** Confirms the whole balance as unpaid, unless `overrides` sets `confirmedBalance`. */
export function handOverItems(member, receipt, itemIndexes, overrides = {}) {
  return handOverReceipt(member, receipt.id, {
    itemIds: getItemIds(receipt, itemIndexes),
    confirmedBalance: receipt.balance,
    ...overrides,
  });
}

export function setRackLocation(member, receiptId, rackLocation, eventId = randomUUID()) {
  return member.callEndpoint(setRackLocationEndpoint, { receiptId, eventId, rackLocation });
}

export function recordMessageOpened(member, receiptId, channel, eventId = randomUUID()) {
  const input = { receiptId, eventId, kind: 'ready', channel };
  return member.callEndpoint(recordMessageOpenedEndpoint, input);
}

export function getItemStatuses(receipt) {
  return receipt.items.map((item) => item.status);
}

function getItemIds(receipt, itemIndexes) {
  return itemIndexes.map((index) => receipt.items[index].id);
}
