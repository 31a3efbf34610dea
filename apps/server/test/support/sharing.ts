import { getCustomerMessageEndpoint } from '@shoe-repair/contract/customer-messages';
import { getReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';

export function getCustomerMessage(member, receiptIds, kind = 'receipt') {
  return member.callEndpoint(getCustomerMessageEndpoint, {
    receiptIds: receiptIds.join(','),
    kind,
  });
}

export function getReceiptImage(member, receiptId) {
  return member.callEndpoint(getReceiptImageEndpoint, { receiptId });
}
