import type { Subscription } from '@shoe-repair/contract/billing';
import type { MemberContext } from '../../http/context.ts';

export async function getSubscription({ transaction }: MemberContext): Promise<Subscription> {
  const { status, paidUntil } = await transaction
    .selectFrom('businesses')
    .leftJoin('billingAccounts', 'billingAccounts.businessId', 'businesses.id')
    .select(['billingAccounts.status', 'businesses.paidUntil'])
    .executeTakeFirstOrThrow();
  return { status: status ?? 'none', paidUntil };
}
