import { getAccountEndpoint } from '@shoe-repair/contract/account';
import {
  createPortalSessionEndpoint,
  getSubscriptionEndpoint,
} from '@shoe-repair/contract/billing';

/** The subscription's `status` and `paidUntil`, with the business's `plan`. */
export async function getBillingState(owner) {
  const subscription = await owner.callEndpoint(getSubscriptionEndpoint, {});
  const { membership } = await owner.callEndpoint(getAccountEndpoint, {});
  return { ...subscription, plan: membership.business.plan };
}

/** Submits `action` in the fake provider's billing portal. */
export async function simulateBillingAction(owner, action) {
  const { url } = await owner.callEndpoint(createPortalSessionEndpoint, {});
  await fetch(url, { method: 'POST', body: new URLSearchParams({ action }) });
}
