import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useLargeTextStyle } from '../../ui/use-large-text-style';
import { ReceiptThumbnail } from '../photos/receipt-thumbnail';
import { summarizeItems } from '../receipts/summarize-items';

export function HandoverHeader({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const { rackLocation } = receipt;
  const largeTextStyle = useLargeTextStyle();
  return (
    <View style={styles.header}>
      <ReceiptThumbnail receipt={receipt} />
      <View style={[styles.text, largeTextStyle]}>
        <Text role="heading" weight="semibold">
          {receipt.customer.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {summarizeItems(receipt.items)}
        </Text>
        {rackLocation !== null && (
          <Badge
            tone="success"
            icon={MapPin}
            label={t({
              message: `Rack ${rackLocation}`,
              comment: 'The shelf where the finished items wait',
            })}
            style={styles.rackBadge}
          />
        )}
      </View>
      <Tag label={receipt.number} size="medium" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  rackBadge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
