import { ApiError } from '@shoe-repair/contract/api-error';
import type { Customer, updateCustomerEndpoint } from '@shoe-repair/contract/customer-directory';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { requireValidPhone } from './customer-phone.ts';
import { assertCustomerNotErased } from './erased-customer.ts';
import { getCustomer } from './get-customer.ts';
import { hasSameContent } from './has-same-content.ts';
import { updateCustomerContact } from './update-customer-contact.ts';

export async function updateCustomer(
  context: MemberContext,
  { customerId, version, ...content }: ParsedInput<typeof updateCustomerEndpoint>,
): Promise<Customer> {
  const phone = requireValidPhone(content.phone, context.business.countryCode);
  await lockBusiness(context);
  await assertCustomerNotErased(context, customerId);
  const customer = await getCustomer(context, customerId);
  if (hasSameContent(customer, { ...content, phone })) {
    return customer;
  }
  if (customer.version !== version) {
    throw new ApiError('versionConflict', `version is ${version}, expected ${customer.version}`, {
      details: { customer },
    });
  }

  await updateCustomerContact(context, customerId, content);
  return getCustomer(context, customerId);
}
