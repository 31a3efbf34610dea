import type { Format } from '../../i18n/use-format';
import type { ItemValues } from './receipt-form-values';

/** Reads the prices of `item` for display while the user types. Invalid text counts as blank. */
export function parseItemPrices(item: Pick<ItemValues, 'services' | 'price'>, format: Format) {
  return {
    services: item.services.map(({ price }) => ({ price: format.parseAmount(price) ?? 0 })),
    price: item.price === null ? null : format.parseAmount(item.price),
  };
}
