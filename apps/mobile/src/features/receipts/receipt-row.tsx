import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { memo } from 'react';
import { View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useLargeTextStyle } from '../../ui/use-large-text-style';
import { ReceiptThumbnail } from '../photos/receipt-thumbnail';
import { BalanceLabel } from './balance-label';
import { DueBadge } from './due-badge';
import type { RowVariant } from './get-row-variant';
import { HandoverRowFooter } from './handover-row-footer';
import { ItemSummaryLabel } from './item-summary-label';
import { NextActionButton } from './next-action-button';
import { ReceiptStatusBadge } from './receipt-status-badge';
import { ReminderRowFooter } from './reminder-row-footer';

interface ReceiptRowProps {
  receipt: ReceiptSummary;
  /** Defaults to the customer's name. */
  title?: string;
  variant?: RowVariant;
  selected?: boolean;
  onOpen: (receiptId: string) => void;
  /** Opens a `HandoverSheet` outside the row, because a handover can remove the row. */
  onHandOver: (receipt: ReceiptSummary) => void;
}

export const ReceiptRow = memo(function ReceiptRow({
  receipt,
  title = receipt.customer.name,
  variant = 'plain',
  selected = false,
  onOpen,
  onHandOver,
}: ReceiptRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const largeTextStyle = useLargeTextStyle();
  const hasNextAction = isActiveStatus(receipt.status);
  return (
    <View style={selected && styles.selected}>
      <View style={rowStyles.container}>
        <Pressable
          accessibilityHint={selected ? t`Shown beside the list` : undefined}
          onPress={() => onOpen(receipt.id)}
          style={[rowStyles.content, styles.content, hasNextAction && styles.contentBeforeAction]}
        >
          <ReceiptThumbnail receipt={receipt} />
          <View style={styles.lines}>
            <View style={styles.line}>
              <Tag label={receipt.number} />
              <Text
                weight="semibold"
                numberOfLines={largeTextStyle ? 2 : 1}
                style={[styles.title, largeTextStyle]}
              >
                {title}
              </Text>
            </View>
            <ItemSummaryLabel receipt={receipt} />
            <View style={styles.line}>
              {receipt.status === 'open' ? (
                <DueBadge pickupDate={receipt.pickupDate} />
              ) : (
                <ReceiptStatusBadge status={receipt.status} rackLocation={receipt.rackLocation} />
              )}
              <BalanceLabel receipt={receipt} />
            </View>
          </View>
        </Pressable>
        {hasNextAction && <NextActionButton receipt={receipt} onHandOver={onHandOver} />}
      </View>
      {variant === 'awaitingPickup' && <ReminderRowFooter receipt={receipt} />}
      {variant === 'searchResult' && receipt.status === 'open' && (
        <HandoverRowFooter receiptNumber={receipt.number} onHandOver={() => onHandOver(receipt)} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.accentSubtle },
  content: { paddingStart: SPACING.md },
  contentBeforeAction: { paddingEnd: 0 },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  // Below `flexBasis` the title wraps onto its own line instead of being truncated further.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
}));
