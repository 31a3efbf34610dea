import type { Subscription } from '@shoe-repair/contract/billing';
import type Stripe from 'stripe';

const FINAL_STATUSES: Stripe.Subscription.Status[] = ['canceled', 'incomplete_expired'];

export function convertSubscription(
  subscriptions: Stripe.Subscription[],
  paidInvoices: Stripe.Invoice[],
): Subscription {
  const subscription = subscriptions.find(({ status }) => !FINAL_STATUSES.includes(status));
  // `current_period_end` advances even when the renewal is unpaid, so only paid invoices count.
  const periodEnds = paidInvoices.flatMap(({ lines }) =>
    lines.data.map(({ period }) => period.end),
  );
  const paidUntilSeconds = Math.max(0, ...periodEnds);
  return {
    status: subscription ? getStatus(subscription, paidUntilSeconds) : 'none',
    paidUntil: paidUntilSeconds > 0 ? new Date(paidUntilSeconds * 1000).toISOString() : null,
  };
}

function getStatus(
  subscription: Stripe.Subscription,
  paidUntilSeconds: number,
): Subscription['status'] {
  // With a bank debit, a subscription is `active` days before its first invoice is paid.
  if (subscription.status === 'incomplete' || paidUntilSeconds <= subscription.start_date) {
    return 'pending';
  }
  if (subscription.status !== 'active' && subscription.status !== 'trialing') {
    return 'pastDue';
  }
  return subscription.cancel_at_period_end || subscription.cancel_at !== null ? 'ending' : 'active';
}
