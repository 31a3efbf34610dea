import type { Business } from '@shoe-repair/contract/businesses';
import { getPlan } from '@shoe-repair/domain/plan';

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
  'businesses.receiptCounter',
  'businesses.premiumUntil',
] as const;

type BusinessRow = Omit<Business, 'plan' | 'isCurrencyLocked'> & { receiptCounter: number };

export function convertToBusiness(
  { receiptCounter, ...row }: BusinessRow,
  currentTime: Date,
): Business {
  return {
    ...row,
    isCurrencyLocked: receiptCounter > 0,
    plan: getPlan(row.premiumUntil, currentTime),
  };
}
