import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useHasPermission } from '../../session/membership-context';
import { ListRow } from '../../ui/list-row';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { RowText } from '../../ui/row-text';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { RestoreServiceButton } from './restore-service-button';

export function ServiceRow({ service, onEdit }: { service: Service; onEdit: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const canManageServices = useHasPermission('manageServices');
  const priceText = service.listPrice > 0 ? format.formatAmount(service.listPrice) : undefined;

  if (!canManageServices) {
    return (
      <ListRow
        title={service.name}
        value={priceText ?? t`No list price`}
        valueColor={priceText ? 'text' : 'textMuted'}
      />
    );
  }
  if (service.archived) {
    return (
      <ListRow
        title={service.name}
        subtitle={priceText}
        trailing={<RestoreServiceButton service={service} />}
      />
    );
  }
  return (
    <View style={rowStyles.container}>
      <Pressable onPress={onEdit} style={rowStyles.content}>
        <RowText
          title={service.name}
          value={
            <View style={[styles.price, !priceText && styles.missingPrice]}>
              <Text variant="small" weight="semibold" align="center" tabular>
                {priceText ?? t`Set price`}
              </Text>
            </View>
          }
        />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  price: {
    alignSelf: 'flex-start',
    minWidth: 84,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.fill,
  },
  missingPrice: { backgroundColor: colors.accentSubtle },
}));
