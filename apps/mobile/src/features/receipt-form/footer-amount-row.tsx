import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function FooterAmountRow({ label, amount }: { label: string; amount: number }) {
  const format = useFormat();
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="heading" tabular>
        {format.formatAmount(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexGrow: 1 },
});
