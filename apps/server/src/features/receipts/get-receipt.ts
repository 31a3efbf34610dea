import { ApiError } from '@shoe-repair/contract/api-error';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { NotNull } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MemberContext } from '../../http/context.ts';
import { selectReceiptSummaries, type ReceiptExpressionBuilder } from './receipt-summary.ts';

/** One statement, so that the balance and the payments come from the same snapshot. */
export function getReceipt({ transaction }: MemberContext, receiptId: string): Promise<Receipt> {
  return selectReceiptSummaries(transaction)
    .select((receipt) => [
      selectPayments(receipt),
      selectEvents(receipt),
      selectOriginalReceipt(receipt),
      selectReworkReceipts(receipt),
    ])
    .where('receipts.id', '=', receiptId)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `receipt ${receiptId} does not exist`));
}

export function selectPayments(receipt: ReceiptExpressionBuilder) {
  return jsonArrayFrom(
    receipt
      .selectFrom('payments')
      .innerJoin('members', 'members.id', 'payments.memberId')
      .select([
        'payments.id',
        'payments.kind',
        'payments.amount',
        'payments.method',
        'payments.paidAt',
        'payments.memberId',
        'members.name as memberName',
        'payments.voidedAt',
        'payments.voidReason',
      ])
      .whereRef('payments.receiptId', '=', 'receipts.id')
      .orderBy('payments.sequence'),
  ).as('payments');
}

function selectEvents(receipt: ReceiptExpressionBuilder) {
  return jsonArrayFrom(
    receipt
      .selectFrom('receiptEvents')
      .innerJoin('members', 'members.id', 'receiptEvents.memberId')
      .select([
        'receiptEvents.id',
        'receiptEvents.createdAt',
        'members.name as memberName',
        'receiptEvents.change',
      ])
      .whereRef('receiptEvents.receiptId', '=', 'receipts.id')
      .orderBy('receiptEvents.sequence', 'desc'),
  ).as('events');
}

function selectOriginalReceipt(receipt: ReceiptExpressionBuilder) {
  return jsonObjectFrom(
    receipt
      .selectFrom('receipts as original')
      .select(['original.id', 'original.number'])
      .whereRef('original.id', '=', 'receipts.originalReceiptId')
      .$narrowType<{ number: NotNull }>(),
  ).as('originalReceipt');
}

function selectReworkReceipts(receipt: ReceiptExpressionBuilder) {
  return jsonArrayFrom(
    receipt
      .selectFrom('receipts as rework')
      .select(['rework.id', 'rework.number'])
      .whereRef('rework.originalReceiptId', '=', 'receipts.id')
      .orderBy('rework.number')
      .$narrowType<{ number: NotNull }>(),
  ).as('reworkReceipts');
}
