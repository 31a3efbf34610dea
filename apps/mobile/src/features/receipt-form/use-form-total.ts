import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { parseItemPrices } from './parse-item-prices';
import { useReceiptFormContext } from './use-receipt-form';

/** Re-renders the caller only when the total changes. */
export function useFormTotal(): number {
  const { control } = useReceiptFormContext();
  const format = useFormat();
  return useWatch({
    control,
    name: 'items',
    compute: (items) => calculateTotal(items.map((item) => parseItemPrices(item, format))),
  });
}
