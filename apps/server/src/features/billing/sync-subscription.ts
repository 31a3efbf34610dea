import type { Subscription } from '@shoe-repair/contract/billing';
import type { BillingProvider } from '../../adapters/billing-provider.ts';
import type { Database } from '../../database/database.ts';

/** Stripe charges a renewal about an hour after the period ends. Premium must not expire first. */
const RENEWAL_GRACE_MILLISECONDS = 2 * 3_600_000;

/**
 * The only writer of `businesses.paid_until`. It stores the provider's current state instead of an
 * event's content, so the order and repetition of events do not matter. Among concurrent calls,
 * the one that started last wins, because only it is sure to have seen every change.
 */
export async function syncSubscription(
  database: Database,
  provider: BillingProvider,
  providerCustomerId: string,
): Promise<void> {
  const sync = await database
    .updateTable('billingAccounts')
    .set((builder) => ({ startedSyncNumber: builder('startedSyncNumber', '+', 1) }))
    .where('providerCustomerId', '=', providerCustomerId)
    .returning(['businessId', 'startedSyncNumber as number'])
    .executeTakeFirst();
  if (!sync) {
    return;
  }
  const subscription = await provider.getSubscription(providerCustomerId);

  await database.transaction().execute(async (transaction) => {
    // Erasure also locks the business before its billing account.
    await transaction
      .selectFrom('businesses')
      .select('id')
      .where('id', '=', sync.businessId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .with('updatedAccount', (query) =>
        query
          .updateTable('billingAccounts')
          .set({ status: subscription.status, appliedSyncNumber: sync.number })
          .where('businessId', '=', sync.businessId)
          .where('appliedSyncNumber', '<', sync.number)
          .returning('businessId'),
      )
      .updateTable('businesses')
      .set({ paidUntil: getPaidUntil(subscription) })
      .where('id', 'in', (builder) => builder.selectFrom('updatedAccount').select('businessId'))
      .execute();
  });
}

function getPaidUntil({ status, paidUntil }: Subscription): Date | null {
  const graceMilliseconds = status === 'active' ? RENEWAL_GRACE_MILLISECONDS : 0;
  return paidUntil === null ? null : new Date(Date.parse(paidUntil) + graceMilliseconds);
}
