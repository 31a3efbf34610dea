import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/row-group';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { ContactButtons } from './contact-buttons';
import { ReceiptDateRow } from './receipt-date-row';

export function CustomerCard({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const format = useFormat();
  const { name, phone } = receipt.customer;
  return (
    <RowGroup>
      <View style={rowStyles.container}>
        <View style={rowStyles.content}>
          <View style={styles.contact}>
            <Text role="heading" weight="semibold">
              {name}
            </Text>
            <Text variant="small" color="textMuted" ltr={phone !== null} selectable>
              {phone === null ? t`No phone` : format.formatPhone(phone)}
            </Text>
          </View>
        </View>
        {phone !== null && (
          <View style={rowStyles.trailing}>
            <ContactButtons customerName={name} phone={phone} />
          </View>
        )}
      </View>
      <ReceiptDateRow receipt={receipt} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  contact: { flex: 1 },
});
