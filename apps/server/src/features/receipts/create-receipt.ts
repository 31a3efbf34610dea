import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import { assertPremium } from '../../http/access.ts';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { resolveCustomerId } from '../customers/resolve-customer-id.ts';
import { recordPayment } from '../payments/record-payment.ts';
import { allocateReceiptNumber } from './allocate-receipt-number.ts';
import { getReceipt } from './get-receipt.ts';
import { insertReceiptEvent, isRepeatedRequest } from './receipt-events.ts';
import { saveItems } from './save-items.ts';

export async function createReceipt(
  context: MemberContext,
  input: ParsedInput<typeof createReceiptEndpoint>,
): Promise<Receipt> {
  const { transaction, business, member, currentTime } = context;
  const { id, orderDate, pickupDate, notes, items, payment } = input;
  const request = { id, input };

  await lockBusiness(context);
  if (await isRepeatedRequest(context, request)) {
    return getReceipt(context, id);
  }
  if (items.length > 1) {
    assertPremium(business);
  }

  const total = calculateTotal(items);
  await transaction
    .insertInto('receipts')
    .values({
      businessId: business.id,
      id,
      number: await allocateReceiptNumber(context),
      status: 'open',
      customerId: await resolveCustomerId(context, input.customer),
      orderDate,
      pickupDate,
      notes,
      total,
      createdBy: member.id,
      createdAt: currentTime,
      updatedAt: currentTime,
    })
    .execute();
  await saveItems(context, { id, items: [] }, items);
  await insertReceiptEvent(context, id, { type: 'created' }, request);
  if (payment) {
    await recordPayment(context, { id, balance: total, paidAmount: 0 }, payment);
  }
  return getReceipt(context, id);
}
