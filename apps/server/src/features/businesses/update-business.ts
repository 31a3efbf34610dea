import { ApiError } from '@shoe-repair/contract/api-error';
import type { Business, updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { rescaleListPrices } from '../catalog/rescale-list-prices.ts';
import { requireValidPhone } from '../customers/customer-phone.ts';
import { BUSINESS_COLUMNS, convertToBusiness } from './business-row.ts';
import { lockBusiness } from './lock-business.ts';

export async function updateBusiness(
  context: MemberContext,
  changes: ParsedInput<typeof updateBusinessEndpoint>,
): Promise<Business> {
  const { transaction, business, currentTime } = context;
  const countryCode = changes.countryCode ?? business.countryCode;
  const phone = changes.phone && requireValidPhone(changes.phone, countryCode);
  if (changes.currency) {
    await prepareCurrencyChange(context, changes.currency);
  }

  const row = await transaction
    .updateTable('businesses')
    // `id` keeps the SET clause valid when `changes` is empty.
    .set({ id: business.id, ...changes, phone })
    .returning(BUSINESS_COLUMNS)
    .executeTakeFirstOrThrow();
  return convertToBusiness(row, currentTime);
}

async function prepareCurrencyChange(context: MemberContext, currency: string): Promise<void> {
  const { transaction } = context;
  // `context.business` was read before the lock, so a concurrent request may have outdated it.
  await lockBusiness(context);
  const { currency: previousCurrency } = await transaction
    .selectFrom('businesses')
    .select('currency')
    .executeTakeFirstOrThrow();
  if (currency === previousCurrency) {
    return;
  }
  // A draft counts too, because it stores amounts.
  const receipt = await transaction.selectFrom('receipts').select('id').limit(1).executeTakeFirst();
  if (receipt) {
    throw new ApiError('currencyLocked', `receipts in currency ${previousCurrency} exist`);
  }
  await rescaleListPrices(context, previousCurrency, currency);
}
