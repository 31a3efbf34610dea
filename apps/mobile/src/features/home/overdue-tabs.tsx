import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import type { ReceiptListName } from '../receipts/receipt-queries';

const TABS = [
  { name: 'overdueOpen', label: msg`Not finished` },
  { name: 'overdueReady', label: msg`Waiting for pickup` },
] as const;

interface OverdueTabsProps {
  listName: ReceiptListName;
  counts: { overdueOpen: number; overdueReady: number } | undefined;
  onSelect: (listName: ReceiptListName) => void;
}

export function OverdueTabs({ listName, counts, onSelect }: OverdueTabsProps) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t`Overdue`} style={styles.tabList}>
      {TABS.map(({ name, label }) => (
        <Pressable
          key={name}
          role="tab"
          aria-selected={name === listName}
          onPress={() => onSelect(name)}
          style={[styles.tab, name === listName && styles.selectedTab]}
        >
          <Text
            variant="small"
            weight="semibold"
            color={name === listName ? 'text' : 'textMuted'}
            align="center"
            style={styles.label}
          >
            {t(label)}
          </Text>
          <Text variant="small" weight="medium" color="textMuted">
            {counts?.[name]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabList: { flexDirection: 'row', marginTop: -SPACING.xs, marginHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.primary },
  label: { flexShrink: 1 },
}));
