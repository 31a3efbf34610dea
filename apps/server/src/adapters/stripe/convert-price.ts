import type { PremiumPrice } from '@shoe-repair/contract/billing';
import { getCurrencyExponent } from '@shoe-repair/domain/money';
import type Stripe from 'stripe';

/** The currencies whose amounts Stripe does not express in ISO 4217 minor units. */
const STRIPE_EXPONENT_BY_CURRENCY: Partial<Record<string, number>> = { ISK: 2, MGA: 0, UGX: 2 };

export function convertPrice(price: Stripe.Price): PremiumPrice {
  const isMonthly = price.recurring?.interval === 'month' && price.recurring.interval_count === 1;
  if (!isMonthly || price.unit_amount === null) {
    throw new Error(`STRIPE_PRICE_ID ${price.id} is not a fixed monthly price`);
  }
  const currency = price.currency.toUpperCase();
  const exponent = getCurrencyExponent(currency);
  const stripeExponent = STRIPE_EXPONENT_BY_CURRENCY[currency] ?? exponent;
  return { amount: Math.round(price.unit_amount * 10 ** (exponent - stripeExponent)), currency };
}
