import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Item, Receipt } from '@shoe-repair/contract/receipt';
import type { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import type { MemberContext } from '../../http/context.ts';
import { resolveCustomerId } from '../customers/resolve-customer-id.ts';
import { recordPayment } from '../payments/record-payment.ts';
import { allocateReceiptNumber } from './allocate-receipt-number.ts';
import { assertReworkAllowed } from './assert-rework-allowed.ts';
import { getReceipt } from './get-receipt.ts';
import { insertReceiptEvent } from './receipt-events.ts';
import { saveReceiptContent } from './save-receipt-content.ts';

/** Saves `input` as an open receipt, over `storedDraft` if given. The caller holds `lockBusiness`. */
export async function issueReceipt(
  context: MemberContext,
  input: ParsedInput<typeof createReceiptEndpoint>,
  storedDraft?: { items: Item[] },
): Promise<Receipt> {
  const { id, items, payment, originalReceipt } = input;
  const customerId = await resolveCustomerId(context, input.customer);
  if (originalReceipt) {
    await assertReworkAllowed(context, originalReceipt.id, customerId);
  }
  await saveReceiptContent(context, storedDraft, input, {
    status: 'open',
    number: await allocateReceiptNumber(context),
    customerId,
    originalReceiptId: originalReceipt?.id,
    draftPosition: null,
    draftCustomer: null,
    draftRequestHash: null,
  });
  await insertReceiptEvent(context, id, { type: 'created' }, { id, input });
  if (payment) {
    await recordPayment(context, { id, balance: calculateTotal(items), paidAmount: 0 }, payment);
  }
  return getReceipt(context, id);
}
