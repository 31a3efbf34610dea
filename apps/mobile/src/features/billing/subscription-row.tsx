import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { useSubscriptionQuery } from './billing-queries';
import { openPaywall } from './open-paywall';
import { usePlanSummary } from './use-plan-summary';

export function SubscriptionRow() {
  const { t } = useLingui();
  const subscription = useSubscriptionQuery().data;
  const planSummary = usePlanSummary(subscription);
  const tone = subscription?.status === 'pastDue' ? 'danger' : 'accent';
  return (
    <ListRow
      leading={<IconCircle icon={Sparkles} tone={tone} />}
      title={t`Subscription`}
      subtitle={planSummary}
      onPress={openPaywall}
    />
  );
}
