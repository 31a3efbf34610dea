import type { Subscription } from '@shoe-repair/contract/billing';
import { getPlan } from '@shoe-repair/domain/plan';
import type { MemberContext } from '../../http/context.ts';

export async function getSubscription({
  transaction,
  currentTime,
}: MemberContext): Promise<Subscription> {
  const { status, paidUntil } = await transaction
    .selectFrom('businesses')
    .leftJoin('billingAccounts', 'billingAccounts.businessId', 'businesses.id')
    .select(['billingAccounts.status', 'businesses.paidUntil'])
    .executeTakeFirstOrThrow();
  // A renewal by bank debit stays `active` at the provider for the days that it takes to settle.
  if (status === 'active' && getPlan(paidUntil, currentTime) === 'free') {
    return { status: 'pending', paidUntil };
  }
  return { status: status ?? 'none', paidUntil };
}
