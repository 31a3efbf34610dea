import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../ui/illustration';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function PremiumHeader({ title }: { title: string }) {
  const { t } = useLingui();
  return (
    <View style={styles.container}>
      <Illustration pictures={['womansBoot', 'handbag', 'runningShoe']} />
      <Tag label={t`Premium`} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
