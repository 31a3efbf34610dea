import { Trans } from '@lingui/react/macro';
import type { ItemStatus } from '@shoe-repair/domain/item-status';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ReceiptStatusBadge } from '../receipts/receipt-status-badge';

interface ItemHeadingProps {
  itemNumber: number;
  itemCount: number;
  status: ItemStatus | null;
}

export function ItemHeading({ itemNumber, itemCount, status }: ItemHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="small" color="textMuted">
        <Trans>
          Item {itemNumber} of {itemCount}
        </Trans>
      </Text>
      {status && <ReceiptStatusBadge status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
