import { useLingui } from '@lingui/react/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { StyleProp, ViewStyle } from 'react-native';
import { SaveButton } from '../../../forms/save-button';
import { useFormat } from '../../../i18n/use-format';
import { useHasPermission } from '../../../session/membership-context';
import { showSuccessToast } from '../../../ui/toast';
import { useUpdateService } from '../../catalog/catalog-queries';
import type { ServiceOption } from './use-service-options';

interface KeepListPriceButtonProps {
  option: ServiceOption;
  style?: StyleProp<ViewStyle>;
}

/** Renders only for a member who may manage services, once an unpriced service has a price. */
export function KeepListPriceButton({ option, style }: KeepListPriceButtonProps) {
  const { t } = useLingui();
  const format = useFormat();
  const canManageServices = useHasPermission('manageServices');
  const updateService = useUpdateService();
  const listPrice = format.parseAmount(option.priceText);
  if (!canManageServices || option.service.listPrice > 0 || !listPrice) {
    return null;
  }

  const price = format.formatShortAmount(listPrice);
  return (
    <SaveButton
      label={t`Keep ${price} as the list price`}
      icon={Bookmark}
      variant="secondary"
      compact
      pending={updateService.isPending}
      onPress={() =>
        updateService.mutate(
          { serviceId: option.service.id, listPrice },
          { onSuccess: () => showSuccessToast(t`List price saved`) },
        )
      }
      style={style}
    />
  );
}
