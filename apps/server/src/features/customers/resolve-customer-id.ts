import { randomUUID } from 'node:crypto';
import type { CustomerInput } from '@shoe-repair/contract/customers';
import type { MemberContext } from '../../http/context.ts';
import { findCustomerByPhone, requireValidPhone } from './customer-phone.ts';
import { assertCustomerNotErased } from './erased-customer.ts';
import { insertCustomer } from './insert-customer.ts';

/**
 * Returns the id of the customer that `input` refers to, creating them if needed. A known phone
 * selects its customer and never renames them. The caller holds `lockBusiness`.
 */
export async function resolveCustomerId(
  context: MemberContext,
  input: CustomerInput,
): Promise<string> {
  if ('id' in input) {
    await assertCustomerNotErased(context, input.id);
    return input.id;
  }

  const phone = requireValidPhone(input.phone, context.business.countryCode);
  const existingCustomer = await findCustomerByPhone(context, phone);
  if (existingCustomer) {
    return existingCustomer.id;
  }
  const id = randomUUID();
  await insertCustomer(context, { id, name: input.name, phone });
  return id;
}
