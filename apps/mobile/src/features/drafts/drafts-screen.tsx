import { useLingui } from '@lingui/react/macro';
import { Redirect, useRouter } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { DraftList } from './draft-list';

export function DraftsScreen() {
  const { t } = useLingui();
  const router = useRouter();
  if (!useIsPremium()) {
    return <Redirect href="/paywall" />;
  }
  return (
    <Screen>
      <ScreenHeader title={t`Drafts`} onBack={() => router.back()} />
      <DraftList />
    </Screen>
  );
}
