import { ApiError } from '@shoe-repair/contract/api-error';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import { parsePhoneNumber, type CountryCode } from '@shoe-repair/domain/phone-number';
import type { MemberContext } from '../../http/context.ts';

/** Converts a typed phone to E.164 and passes `null` through. Throws `invalidPhone`. */
export function requireValidPhone(
  phoneText: string | null,
  countryCode: CountryCode,
): string | null {
  if (phoneText === null) {
    return null;
  }
  const result = parsePhoneNumber(phoneText, countryCode);
  if (!result.isValid) {
    throw new ApiError('invalidPhone', `phone: ${result.reason} for country ${countryCode}`, {
      details: { reason: result.reason },
    });
  }
  return result.phone;
}

export async function findCustomerByPhone(
  { transaction }: MemberContext,
  phone: string | null,
): Promise<CustomerContact | undefined> {
  if (phone === null) {
    return undefined;
  }
  return transaction
    .selectFrom('customers')
    .select(['id', 'name', 'phone'])
    .where('phone', '=', phone)
    .executeTakeFirst();
}

/** Throws `phoneInUse` if a customer other than `customerId` has `phone`. */
export async function assertPhoneAvailable(
  context: MemberContext,
  phone: string | null,
  customerId: string,
): Promise<void> {
  const customer = await findCustomerByPhone(context, phone);
  if (customer && customer.id !== customerId) {
    throw new ApiError('phoneInUse', `phone belongs to customer ${customer.id}`, {
      details: { customer },
    });
  }
}
