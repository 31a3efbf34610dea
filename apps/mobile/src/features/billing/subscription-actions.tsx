import { useLingui } from '@lingui/react/macro';
import type { Subscription } from '@shoe-repair/contract/billing';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { SaveButton } from '../../forms/save-button';
import { Banner } from '../../ui/banner';
import { useManageSubscription } from './billing-queries';
import { PurchasePendingBanner } from './purchase-pending-banner';
import { usePlanSummary } from './use-plan-summary';

export function SubscriptionActions({ subscription }: { subscription: Subscription }) {
  const { t } = useLingui();
  const manageSubscription = useManageSubscription();
  return (
    <>
      <StatusBanner subscription={subscription} />
      <SaveButton
        variant={subscription.status === 'pastDue' ? 'primary' : 'secondary'}
        label={t`Manage subscription`}
        pending={manageSubscription.isPending}
        onPress={() => manageSubscription.mutate()}
      />
    </>
  );
}

function StatusBanner({ subscription }: { subscription: Subscription }) {
  const { t } = useLingui();
  const planSummary = usePlanSummary(subscription);
  switch (subscription.status) {
    case 'pending':
      return <PurchasePendingBanner />;
    case 'pastDue':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t`The last payment failed. Update your payment method.`}
        />
      );
    case 'ending':
      return <Banner tone="warning" icon={CalendarX} message={planSummary} />;
    default:
      return <Banner tone="success" icon={CircleCheck} message={planSummary} />;
  }
}
