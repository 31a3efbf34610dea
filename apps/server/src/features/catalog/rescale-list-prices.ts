import { MAX_AMOUNT } from '@shoe-repair/domain/limits';
import { getCurrencyExponent } from '@shoe-repair/domain/money';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';

/** Keeps each list price in major units: EUR 60.00 (6000) becomes JPY 60, not JPY 6000. */
export async function rescaleListPrices(
  { transaction }: MemberContext,
  previousCurrency: string,
  currency: string,
): Promise<void> {
  const exponentDifference = getCurrencyExponent(currency) - getCurrencyExponent(previousCurrency);
  await transaction
    .updateTable('services')
    .set({ listPrice: sql`least(round(list_price * 10.0 ^ ${exponentDifference}), ${MAX_AMOUNT})` })
    .execute();
}
