import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useIsOwner, useIsPremium } from '../../session/membership-context';
import { Banner } from '../../ui/banner';
import { useSubscriptionQuery } from './billing-queries';
import { FooterQueryState } from './footer-query-state';
import { PurchaseOffer } from './purchase-offer';
import { SubscriptionActions } from './subscription-actions';
import { usePlanSummary } from './use-plan-summary';

export function PaywallActions() {
  const { t } = useLingui();
  const isOwner = useIsOwner();
  const isPremium = useIsPremium();
  const query = useSubscriptionQuery({ isPolling: true });
  const planSummary = usePlanSummary(query.data);

  if (isOwner && !query.data) {
    return <FooterQueryState query={query} />;
  }
  if (query.data && query.data.status !== 'none') {
    return <SubscriptionActions subscription={query.data} />;
  }
  if (isPremium) {
    return <Banner tone="success" icon={CircleCheck} message={planSummary} />;
  }
  if (isOwner) {
    return <PurchaseOffer />;
  }
  return (
    <Banner
      tone="accent"
      icon={Lock}
      title={t`Only the owner can subscribe.`}
      message={t`To get Premium, ask the owner.`}
    />
  );
}
