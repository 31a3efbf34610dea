import { useLingui } from '@lingui/react/macro';
import { router, Stack } from 'expo-router';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { PremiumFeatureList } from './premium-feature-list';
import { PremiumHeader } from './premium-header';

export function PaywallScreen() {
  const { t } = useLingui();
  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <ScreenHeader onClose={() => router.back()} />
      <ScreenScrollView>
        <PremiumHeader title={t`Run the whole shop`} />
        <PremiumFeatureList />
      </ScreenScrollView>
    </Screen>
  );
}
