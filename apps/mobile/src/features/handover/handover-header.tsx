import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ReceiptThumbnail } from '../photos/receipt-thumbnail';
import { summarizeItems } from '../receipts/summarize-items';

export function HandoverHeader({ receipt }: { receipt: ReceiptSummary }) {
  return (
    <View style={styles.header}>
      <ReceiptThumbnail receipt={receipt} />
      <View style={styles.text}>
        <Text role="heading" weight="semibold">
          {receipt.customer.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {summarizeItems(receipt.items)}
        </Text>
      </View>
      <Tag label={receipt.number} size="medium" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
