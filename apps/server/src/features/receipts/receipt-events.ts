import { hash, randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { ReceiptChange } from '@shoe-repair/contract/receipt-event';
import type { MemberContext } from '../../http/context.ts';

/** A write that the client may repeat: the id that it generated, and the whole parsed input. */
export interface IdempotentRequest {
  id: string;
  input: object;
}

/** Pass `request` for the one event by which `isRepeatedRequest` should recognize that request. */
export async function insertReceiptEvent(
  { transaction, business, member, currentTime }: MemberContext,
  receiptId: string,
  change: ReceiptChange,
  request?: IdempotentRequest,
): Promise<void> {
  await transaction
    .insertInto('receiptEvents')
    .values({
      businessId: business.id,
      id: request?.id ?? randomUUID(),
      receiptId,
      memberId: member.id,
      change: JSON.stringify(change),
      requestHash: request && hashInput(request.input),
      createdAt: currentTime,
    })
    .execute();
}

/** Throws `idConflict` if the id was used with different input. The caller holds a row lock. */
export async function isRepeatedRequest(
  { transaction }: MemberContext,
  request: IdempotentRequest,
): Promise<boolean> {
  const event = await transaction
    .selectFrom('receiptEvents')
    .select('requestHash')
    .where('id', '=', request.id)
    .executeTakeFirst();
  if (event && event.requestHash !== hashInput(request.input)) {
    throw new ApiError('idConflict', `id ${request.id} was already used with different input`);
  }
  return event !== undefined;
}

export function hashInput(input: object): string {
  // zod emits keys in schema order, so equal inputs serialize identically.
  return hash('sha256', JSON.stringify(input), 'base64url');
}
