import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { CustomerInput } from '@shoe-repair/contract/customers';
import type { MemberContext } from '../../http/context.ts';
import { findCustomerByPhone, requireValidPhone } from './customer-phone.ts';
import { insertCustomer } from './insert-customer.ts';

/**
 * Returns the id of the customer that `input` refers to, creating them if needed. A known phone
 * selects its customer and never renames them. To pass a phone, hold `lockBusiness`.
 */
export async function resolveCustomerId(
  context: MemberContext,
  input: CustomerInput,
): Promise<string> {
  const { transaction, business } = context;
  if ('id' in input) {
    await transaction
      .selectFrom('customers')
      .select('id')
      .where('id', '=', input.id)
      .executeTakeFirstOrThrow(
        () => new ApiError('notFound', `customer ${input.id} does not exist`),
      );
    return input.id;
  }

  const phone = requireValidPhone(input.phone, business.countryCode);
  const existingCustomer = await findCustomerByPhone(context, phone);
  if (existingCustomer) {
    return existingCustomer.id;
  }
  const id = randomUUID();
  await insertCustomer(context, { id, name: input.name, phone });
  return id;
}
