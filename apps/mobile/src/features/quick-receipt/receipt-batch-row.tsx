import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import type { ReceiptBatch } from './stored-quick-receipt';

/** Keeps the numbers of the saved receipts in view, so that they can be written on the tags. */
export function ReceiptBatchRow({ receiptBatch }: { receiptBatch: ReceiptBatch }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="status" style={styles.row}>
      <Icon icon={CircleCheck} color="success" />
      <Text variant="small" weight="semibold" color="success" style={styles.label}>
        {t({ message: 'Saved so far', comment: 'Followed by the numbers of saved receipts' })}
      </Text>
      {receiptBatch.map(({ id, number }) => (
        <Tag key={id} label={number} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.successSubtle,
  },
  label: { flexGrow: 1 },
}));
