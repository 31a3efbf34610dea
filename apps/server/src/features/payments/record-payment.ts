import { ApiError } from '@shoe-repair/contract/api-error';
import type { PaymentInput } from '@shoe-repair/contract/payments';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { PaymentKind } from '@shoe-repair/domain/payment';
import type { MemberContext } from '../../http/context.ts';
import { insertReceiptEvent, type IdempotentRequest } from '../receipts/receipt-events.ts';
import { updateReceiptRow } from '../receipts/update-receipt-row.ts';

/** `receipt` is locked or was inserted by this transaction, so its balance cannot be stale. */
export async function recordPayment(
  context: MemberContext,
  { id: receiptId, balance, paidAmount }: Pick<Receipt, 'id' | 'balance' | 'paidAmount'>,
  { id, amount, method }: PaymentInput,
  request?: IdempotentRequest,
): Promise<void> {
  if (amount > balance) {
    throw new ApiError('overpayment', `amount ${amount} exceeds balance ${balance}`, {
      details: { balance },
    });
  }
  await insertPayment(context, { id, receiptId, kind: 'payment', amount, method });
  await updateReceiptRow(context, receiptId, { paidAmount: paidAmount + amount });
  await insertReceiptEvent(context, receiptId, { type: 'paymentAdded', amount, method }, request);
}

export async function recordRefund(
  context: MemberContext,
  { id: receiptId, paidAmount }: Receipt,
  { id, amount, method }: PaymentInput,
): Promise<void> {
  if (amount > paidAmount) {
    throw new ApiError('refundMismatch', `refund ${amount} exceeds paid amount ${paidAmount}`);
  }
  await insertPayment(context, { id, receiptId, kind: 'refund', amount, method });
  await updateReceiptRow(context, receiptId, { paidAmount: paidAmount - amount });
  await insertReceiptEvent(context, receiptId, { type: 'refundAdded', amount, method });
}

async function insertPayment(
  { transaction, business, member, currentTime }: MemberContext,
  payment: PaymentInput & { receiptId: string; kind: PaymentKind },
): Promise<void> {
  await transaction
    .insertInto('payments')
    .values({ ...payment, businessId: business.id, memberId: member.id, paidAt: currentTime })
    .execute();
}
