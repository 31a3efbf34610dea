import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { PremiumIllustration } from './premium-illustration';

export function PremiumHeader({ title }: { title: string }) {
  return (
    <View style={styles.container}>
      <PremiumIllustration />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
