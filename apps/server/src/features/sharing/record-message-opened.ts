import type { recordMessageOpenedEndpoint } from '@shoe-repair/contract/customer-messages';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { MemberContext } from '../../http/context.ts';
import { getReceipt } from '../receipts/get-receipt.ts';
import { lockReceipt } from '../receipts/lock-receipt.ts';
import { insertReceiptEvent, isRepeatedRequest } from '../receipts/receipt-events.ts';

/** Leaves `version` unchanged, so that sharing never makes another member's edit stale. */
export async function recordMessageOpened(
  context: MemberContext,
  input: ParsedInput<typeof recordMessageOpenedEndpoint>,
): Promise<Receipt> {
  const { receiptId, eventId, kind, channel } = input;
  const request = { id: eventId, input };
  const receipt = await lockReceipt(context, receiptId);
  if (await isRepeatedRequest(context, request)) {
    return receipt;
  }
  await context.transaction
    .updateTable('receipts')
    .set({ lastMessage: JSON.stringify({ openedAt: context.currentTime, channel }) })
    .where('id', '=', receiptId)
    .execute();
  await insertReceiptEvent(context, receiptId, { type: 'messageOpened', kind, channel }, request);
  return getReceipt(context, receiptId);
}
