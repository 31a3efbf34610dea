import { useLingui } from '@lingui/react/macro';
import { useIsOwner } from '../../session/membership-context';
import { useSession } from '../../session/session-context';
import { LargeTitleHeader } from '../../ui/large-title-header';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScheduledDeletionBanner } from '../account-deletion/scheduled-deletion-banner';
import { AccountSection } from '../account/account-section';
import { OwnPermissionsSection } from '../team/own-permissions-section';
import { BusinessCard } from './business-card';
import { BusinessDefaultsSection } from './business-defaults-section';
import { OwnerSection } from './owner-section';

export function BusinessScreen() {
  const { t } = useLingui();
  const { refreshAccount } = useSession();
  const isOwner = useIsOwner();
  return (
    <Screen>
      <ScreenScrollView onRefresh={() => refreshAccount()}>
        <LargeTitleHeader title={t`My business`} />
        <ScheduledDeletionBanner />
        <BusinessCard />
        <BusinessDefaultsSection />
        {isOwner ? <OwnerSection /> : <OwnPermissionsSection />}
        <AccountSection />
      </ScreenScrollView>
    </Screen>
  );
}
