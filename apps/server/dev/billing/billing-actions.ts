import type { Subscription } from '@shoe-repair/contract/billing';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';

const PERIOD_DAY_COUNT = 30;

export const BILLING_ACTIONS = ['pay', 'decline', 'failRenewal', 'cancel', 'expire'] as const;
export type BillingAction = (typeof BILLING_ACTIONS)[number];

export function applyBillingAction(
  subscription: Subscription,
  action: BillingAction,
  currentTime: Date,
): Subscription {
  switch (action) {
    case 'pay': {
      const paidUntil = new Date(subscription.paidUntil ?? currentTime);
      const periodStart = paidUntil > currentTime ? paidUntil : currentTime;
      const periodEnd = addDaysToTime(periodStart, PERIOD_DAY_COUNT);
      return { status: 'active', paidUntil: periodEnd.toISOString() };
    }
    case 'decline':
      return subscription;
    case 'failRenewal':
      return { status: 'pastDue', paidUntil: currentTime.toISOString() };
    case 'cancel':
      return { ...subscription, status: 'ending' };
    case 'expire':
      return { status: 'none', paidUntil: currentTime.toISOString() };
  }
}
