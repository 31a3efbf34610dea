import { useLingui } from '@lingui/react/macro';
import { sumServicePrices } from '@shoe-repair/domain/receipt-totals';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useController, useWatch } from 'react-hook-form';
import { AmountField } from '../../forms/amount-field';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { parseItemPrices } from './parse-item-prices';
import { useReceiptFormContext } from './use-receipt-form';

/** Shows the sum of the item's services until the user overwrites it. */
export function ItemPriceField({ itemIndex, label }: { itemIndex: number; label: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const { control } = useReceiptFormContext();
  const {
    field: { ref, value: price, onChange },
    fieldState,
  } = useController({ control, name: `items.${itemIndex}.price` });
  const services = useWatch({ control, name: `items.${itemIndex}.services` });
  const serviceSum = sumServicePrices(parseItemPrices({ services, price }, format));
  const serviceSumText = format.formatAmountInput(serviceSum);
  const amount = format.formatShortAmount(serviceSum);

  return (
    <AmountField
      ref={ref}
      label={label}
      value={price ?? serviceSumText}
      placeholder={serviceSumText}
      error={fieldState.error?.message}
      onChangeText={onChange}
      accessory={
        price !== null && (
          <Chip
            icon={RotateCcw}
            label={amount}
            aria-label={t`Reset to ${amount}`}
            onPress={() => onChange(null)}
          />
        )
      }
    />
  );
}
