import { ApiError } from '@shoe-repair/contract/api-error';
import type { MemberContext } from '../../http/context.ts';

/** No name normalizes to this value, and it contains no search word. */
export const ERASED_SEARCH_NAME = ' ';

/** Throws `notFound` or `customerErased`. The caller holds `lockBusiness`. */
export async function assertCustomerNotErased(
  { transaction }: MemberContext,
  customerId: string,
): Promise<void> {
  const { isErased } = await transaction
    .selectFrom('customers')
    .select('isErased')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `customer ${customerId} does not exist`),
    );
  if (isErased) {
    throw new ApiError('customerErased', `customer ${customerId} is erased`);
  }
}
