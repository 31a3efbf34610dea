import { useLingui } from '@lingui/react/macro';
import type { Subscription } from '@shoe-repair/contract/billing';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';

/** `subscription` is undefined for an employee, and until it has loaded. */
export function usePlanSummary(subscription: Subscription | undefined): string {
  const { t } = useLingui();
  const format = useFormat();
  const { plan, premiumUntil } = useMembership().business;
  const { status = 'none', paidUntil } = subscription ?? {};

  if (status === 'pending') {
    return t`Purchase pending`;
  }
  if (status === 'pastDue') {
    return t`Payment failed`;
  }
  if (status !== 'none' && paidUntil) {
    const date = format.formatTimestampDate(paidUntil, 'dayMonthYear');
    return status === 'active' ? t`Premium renews on ${date}` : t`Premium ends on ${date}`;
  }
  if (plan === 'premium' && premiumUntil) {
    const date = format.formatTimestampDate(premiumUntil, 'dayMonthYear');
    return t`Premium until ${date}`;
  }
  return t`Free plan`;
}
