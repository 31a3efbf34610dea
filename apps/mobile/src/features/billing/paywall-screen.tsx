import { useLingui } from '@lingui/react/macro';
import { router, Stack } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { Footer } from '../../ui/footer';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { PaywallActions } from './paywall-actions';
import { PremiumFeatureList } from './premium-feature-list';
import { PremiumHeader } from './premium-header';

export function PaywallScreen() {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <ScreenHeader onClose={() => router.back()} />
      <ScreenScrollView>
        <PremiumHeader title={isPremium ? t`Premium is active` : t`Run the whole shop`} />
        <PremiumFeatureList />
      </ScreenScrollView>
      <Footer>
        <PaywallActions />
      </Footer>
    </Screen>
  );
}
