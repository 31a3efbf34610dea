import type { Business } from '@shoe-repair/contract/businesses';
import { getPlan } from '@shoe-repair/domain/plan';
import { sql } from 'kysely';

/** A draft has no number, so `receipt_counter` does not count it. */
const isCurrencyLocked = sql<boolean>`(
  businesses.receipt_counter > 0
  or exists (select from receipts where business_id = businesses.id and status = 'draft')
)`;

export const BUSINESS_COLUMNS = [
  'businesses.id',
  'businesses.name',
  'businesses.currency',
  'businesses.countryCode',
  'businesses.timeZone',
  'businesses.language',
  'businesses.phone',
  'businesses.address',
  'businesses.receiptFooter',
  'businesses.turnaroundDays',
  'businesses.premiumUntil',
  isCurrencyLocked.as('isCurrencyLocked'),
] as const;

export function convertToBusiness(row: Omit<Business, 'plan'>, currentTime: Date): Business {
  return { ...row, plan: getPlan(row.premiumUntil, currentTime) };
}
