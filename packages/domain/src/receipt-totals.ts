import { sumAmounts } from './money.ts';

export interface PricedItem {
  services: readonly { price: number }[];
  /** Overrides the sum of the service prices. */
  price?: number | null;
}

export function sumServicePrices(item: PricedItem): number {
  return sumAmounts(item.services.map((service) => service.price));
}

export function calculateItemPrice(item: PricedItem): number {
  return item.price ?? sumServicePrices(item);
}

/** The line that makes the services add up to the item price: a discount if negative. */
export function calculatePriceAdjustment(item: PricedItem): number {
  return calculateItemPrice(item) - sumServicePrices(item);
}

export function calculateTotal(items: readonly PricedItem[]): number {
  return sumAmounts(items.map(calculateItemPrice));
}

/** The refund that must accompany a change of the total to `newTotal`. */
export function calculateRefundDue(paidAmount: number, newTotal: number): number {
  return Math.max(0, paidAmount - newTotal);
}
