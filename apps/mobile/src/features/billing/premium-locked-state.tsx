import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '../../ui/empty-state';
import { openPaywall } from './open-paywall';
import { PremiumIllustration } from './premium-illustration';

interface PremiumLockedStateProps {
  title: string;
  message: string;
}

/** Replaces the content of a Premium area on the Free plan. */
export function PremiumLockedState({ title, message }: PremiumLockedStateProps) {
  const { t } = useLingui();
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={<PremiumIllustration />}
      action={{ label: t`See Premium`, variant: 'accent', onPress: openPaywall }}
    />
  );
}
