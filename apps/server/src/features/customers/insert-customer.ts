import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import type { MemberContext } from '../../http/context.ts';

/** `customer.phone` is E.164 and belongs to no other customer. */
export async function insertCustomer(
  { transaction, business, currentTime }: MemberContext,
  customer: { id: string; name: string; phone: string | null; notes?: string | null },
): Promise<void> {
  await transaction
    .insertInto('customers')
    .values({
      ...customer,
      businessId: business.id,
      searchName: normalizeSearchText(customer.name),
      createdAt: currentTime,
    })
    .execute();
}
