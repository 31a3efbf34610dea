import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Illustration } from '../../ui/illustration';
import { Screen } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/tokens';

/** Renders outside the app's providers, so it uses no session, query or navigation. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useLingui();
  return (
    <Screen>
      <StatusBar />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Illustration pictures={['flatShoe', 'hikingBoot', 'womansSandal']} />}
          title={t`Something went wrong`}
          message={t`The app ran into a problem. Your saved receipts, payments and photos are safe.`}
          action={{ label: t`Restart the app`, icon: RotateCw, onPress: onRestart }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
});
