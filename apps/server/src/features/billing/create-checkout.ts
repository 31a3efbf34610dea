import { ApiError } from '@shoe-repair/contract/api-error';
import type { HostedPage } from '@shoe-repair/contract/billing';
import type { MemberIoContext } from '../../http/context.ts';
import { ensureBillingAccount } from './ensure-billing-account.ts';
import { requireBillingProvider } from './require-billing-provider.ts';
import { getReturnPageUrl } from './return-page.ts';

/** At most one checkout of a business can be paid at a time, and none while it is subscribed. */
export async function createCheckout(context: MemberIoContext): Promise<HostedPage> {
  const provider = requireBillingProvider(context.billingProvider);
  const { providerCustomerId, checkoutId } = await ensureBillingAccount(context);

  // Expiry comes first, so the previous checkout cannot be completed after the check below.
  if (checkoutId) {
    await provider.expireCheckout(checkoutId);
  }
  // The stored status is stale until the provider's event arrives.
  const { status } = await provider.getSubscription(providerCustomerId);
  if (status !== 'none') {
    throw new ApiError('subscriptionExists', `subscription status is ${status}, expected none`);
  }

  const checkout = await provider.createCheckout(providerCustomerId, {
    language: context.user.language,
    successUrl: getReturnPageUrl(context, 'completed'),
    cancelUrl: getReturnPageUrl(context, 'cancelled'),
  });
  await replaceCheckoutId(context, checkoutId, checkout.id);
  return { url: checkout.url };
}

/** A compare-and-swap. The request that loses it never returns its URL, so nobody can pay there. */
async function replaceCheckoutId(
  context: MemberIoContext,
  previousCheckoutId: string | null,
  checkoutId: string,
): Promise<void> {
  const { numUpdatedRows } = await context.runTenantTransaction(({ transaction }) =>
    transaction
      .updateTable('billingAccounts')
      .set({ checkoutId })
      .where('checkoutId', 'is not distinct from', previousCheckoutId)
      .executeTakeFirstOrThrow(),
  );
  if (numUpdatedRows === 0n) {
    throw new ApiError('versionConflict', 'a concurrent request created another checkout');
  }
}
