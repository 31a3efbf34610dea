import type { Item } from '@shoe-repair/contract/receipt';
import { canChangeItemPrices } from '@shoe-repair/domain/receipt-rules';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { parseItemPrices } from '../receipt-form/parse-item-prices';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

/** Returns `false` while the form raises the price of a handed-over item of `storedItems`. */
export function useArePricesAllowed(storedItems: Item[]): boolean {
  const format = useFormat();
  const items = useWatch({ control: useReceiptFormContext().control, name: 'items' });
  const editedItems = items.map((item) => ({ id: item.id, ...parseItemPrices(item, format) }));
  return canChangeItemPrices(storedItems, editedItems);
}
