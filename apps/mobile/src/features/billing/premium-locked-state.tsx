import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Illustration } from '../../ui/illustration';
import { Tag } from '../../ui/tag';
import { openPaywall } from './open-paywall';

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
      illustration={
        <View style={styles.illustration}>
          <Illustration pictures={['womansBoot', 'handbag', 'runningShoe']} />
          <Tag label={t`Premium`} />
        </View>
      }
      action={{ label: t`See Premium`, variant: 'accent', onPress: openPaywall }}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
