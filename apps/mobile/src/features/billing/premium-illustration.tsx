import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../ui/illustration';
import { Tag } from '../../ui/tag';

export function PremiumIllustration() {
  const { t } = useLingui();
  return (
    <View style={styles.container}>
      <Illustration pictures={['womansBoot', 'handbag', 'runningShoe']} />
      <Tag label={t`Premium`} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
