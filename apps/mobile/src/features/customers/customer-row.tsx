import { Trans, useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useLargeTextStyle } from '../../ui/use-large-text-style';
import { CustomerPhone } from './customer-phone';

interface CustomerRowProps {
  customer: Customer;
  selected: boolean;
  onOpen: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  selected,
  onOpen,
}: CustomerRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const balance = useFormat().formatAmount(customer.balance);
  const largeTextStyle = useLargeTextStyle();
  return (
    <View style={[rowStyles.container, selected && styles.selected]}>
      <Pressable
        accessibilityHint={selected ? t`Shown beside the list` : undefined}
        onPress={() => onOpen(customer.id)}
        style={rowStyles.content}
      >
        <Avatar name={customer.name} accent={selected} />
        <View style={styles.columns}>
          <View style={[styles.contact, largeTextStyle]}>
            <Text weight="semibold" numberOfLines={1}>
              {customer.name}
            </Text>
            <CustomerPhone phone={customer.phone} variant="small" />
          </View>
          {customer.balance > 0 && (
            <Text variant="small" weight="semibold" tabular>
              <Trans>{balance} owed</Trans>
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.accentSubtle },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // Below `flexBasis` the balance wraps onto its own line instead of truncating the name further.
  contact: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
}));
