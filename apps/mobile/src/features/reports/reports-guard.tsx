import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useHasPermission, useIsPremium } from '../../session/membership-context';
import { StateScreen } from '../../ui/state-screen';
import { PremiumLockedState } from '../billing/premium-locked-state';
import { MissingPermissionState } from '../team/missing-permission-state';

/** Mounts the screen in `children` only on Premium and for a member with `viewReports`. */
export function ReportsGuard({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const canViewReports = useHasPermission('viewReports');
  if (isPremium && canViewReports) {
    return children;
  }
  return (
    <StateScreen title={t`Reports`} onBack={onBack}>
      {isPremium ? (
        <MissingPermissionState permission="viewReports" title={t`You cannot see reports`} />
      ) : (
        <PremiumLockedState
          title={t`See how the shop is doing`}
          message={t`Premium shows what came in, what is still owed and which services are used most.`}
        />
      )}
    </StateScreen>
  );
}
