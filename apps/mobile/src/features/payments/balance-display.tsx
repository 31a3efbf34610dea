import { Trans } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function BalanceDisplay({ balance }: { balance: number }) {
  const format = useFormat();
  return (
    <View accessible style={styles.container}>
      <Text variant="small" color="textMuted" align="center">
        <Trans>Still owed</Trans>
      </Text>
      <Text variant="display" align="center">
        {format.formatAmount(balance)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
});
