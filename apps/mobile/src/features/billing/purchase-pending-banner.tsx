import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import { Banner } from '../../ui/banner';

export function PurchasePendingBanner() {
  const { t } = useLingui();
  return (
    <Banner
      icon={Clock}
      title={t`Purchase pending.`}
      message={t`Your plan stays the same until a payment is confirmed.`}
    />
  );
}
