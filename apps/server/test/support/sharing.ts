import { getCustomerMessageEndpoint } from '@shoe-repair/contract/customer-messages';
import { getReceiptImageEndpoint, getTagImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { parseStatusToken } from '@shoe-repair/domain/status-link';

export function getCustomerMessage(member, receiptIds, kind = 'receipt') {
  return member.callEndpoint(getCustomerMessageEndpoint, {
    receiptIds: receiptIds.join(','),
    kind,
  });
}

export function getReceiptImage(member, receiptId) {
  return member.callEndpoint(getReceiptImageEndpoint, { receiptId });
}

export function getTagImage(member, receiptId, itemId) {
  return member.callEndpoint(getTagImageEndpoint, { receiptId, itemId });
}

/** Returns the link as the customer receives it, in the message of an open or ready receipt. */
export async function getStatusUrl(member, receiptId) {
  const { text } = await getCustomerMessage(member, [receiptId]);
  return /https?:\S+/.exec(text)[0];
}

export async function getStatusToken(member, receiptId) {
  return parseStatusToken(await getStatusUrl(member, receiptId));
}
