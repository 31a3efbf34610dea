import { Trans, useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { StatCard } from '../../../ui/stat-card';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { CustomerPhone } from '../customer-phone';
import { CustomerActions } from './customer-actions';

export function CustomerProfile({ customer }: { customer: Customer }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={customer.name} size="large" accent />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {customer.name}
        </Text>
        <CustomerPhone phone={customer.phone} align="center" selectable />
      </View>
      <CustomerActions customer={customer} />
      <View style={styles.statistics}>
        <StatCard label={t`Balance due`} value={format.formatAmount(customer.balance)} />
        <StatCard label={t`Receipts`} value={format.formatCount(customer.receiptCount)} />
      </View>
      {customer.notes !== null && (
        <Card style={styles.notes}>
          <Text variant="small" color="textMuted">
            <Trans>Notes · only your team sees these</Trans>
          </Text>
          <Text variant="small" selectable>
            {customer.notes}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: SPACING.sm },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  notes: { gap: 0, paddingVertical: SPACING.md },
});
