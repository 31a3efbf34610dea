import { ApiError } from '@shoe-repair/contract/api-error';
import type { MemberContext } from '../../http/context.ts';

/**
 * Serializes a business's writes of receipt numbers, customer phones, service names and currency.
 * Call it before any other row lock, so that transactions cannot deadlock.
 */
export async function lockBusiness({ transaction, business }: MemberContext): Promise<void> {
  await transaction
    .selectFrom('businesses')
    .select('id')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('membershipRequired', `business ${business.id} was erased`),
    );
}
