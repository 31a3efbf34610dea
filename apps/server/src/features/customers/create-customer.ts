import { ApiError } from '@shoe-repair/contract/api-error';
import type { createCustomerEndpoint, Customer } from '@shoe-repair/contract/customer-directory';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { assertPhoneAvailable, requireValidPhone } from './customer-phone.ts';
import { findCustomer, getCustomer } from './get-customer.ts';
import { hasSameContent } from './has-same-content.ts';
import { insertCustomer } from './insert-customer.ts';

export async function createCustomer(
  context: MemberContext,
  input: ParsedInput<typeof createCustomerEndpoint>,
): Promise<Customer> {
  const customer = {
    ...input,
    phone: requireValidPhone(input.phone, context.business.countryCode),
  };
  await lockBusiness(context);
  const storedCustomer = await findCustomer(context, customer.id);
  if (storedCustomer && hasSameContent(storedCustomer, customer)) {
    return storedCustomer;
  }
  if (storedCustomer) {
    throw new ApiError('idConflict', `customer ${customer.id} exists with other content`, {
      details: { customer: storedCustomer },
    });
  }

  await assertPhoneAvailable(context, customer.phone, customer.id);
  await insertCustomer(context, customer);
  return getCustomer(context, customer.id);
}
