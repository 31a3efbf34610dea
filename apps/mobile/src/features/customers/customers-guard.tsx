import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useIsPremium } from '../../session/membership-context';
import { StateScreen } from '../../ui/state-screen';
import { PremiumLockedState } from '../billing/premium-locked-state';

/** Mounts the screen in `children` on Premium only. */
export function CustomersGuard({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const { t } = useLingui();
  if (useIsPremium()) {
    return children;
  }
  return (
    <StateScreen title={t`Customers`} onBack={onBack}>
      <PremiumLockedState
        title={t`Know every customer`}
        message={t`Premium gives each customer a page with notes, receipts and balance due.`}
      />
    </StateScreen>
  );
}
