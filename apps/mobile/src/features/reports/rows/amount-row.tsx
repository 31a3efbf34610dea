import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Pressable } from '../../../ui/pressable';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useLargeTextStyle } from '../../../ui/use-large-text-style';

interface AmountRowProps {
  receiptId: string;
  receiptNumber: number;
  customerName: string;
  /** The row's signed share of the total. */
  amount: number;
  description: string;
  selected: boolean;
  onOpenReceipt: (receiptId: string) => void;
}

export const AmountRow = memo(function AmountRow({
  receiptId,
  receiptNumber,
  customerName,
  amount,
  description,
  selected,
  onOpenReceipt,
}: AmountRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatAmount } = useFormat();
  const largeTextStyle = useLargeTextStyle();
  return (
    <Pressable
      accessibilityHint={selected ? t`Shown beside the list` : undefined}
      onPress={() => onOpenReceipt(receiptId)}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.line}>
        <Tag label={receiptNumber} />
        <Text weight="semibold" numberOfLines={1} style={[styles.name, largeTextStyle]}>
          {customerName}
        </Text>
        <Text weight="semibold" color={amount < 0 ? 'danger' : 'text'} tabular>
          {formatAmount(amount)}
        </Text>
      </View>
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {description}
      </Text>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  selected: { backgroundColor: colors.accentSubtle },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
}));
