import { ApiError } from '@shoe-repair/contract/api-error';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import type { MemberContext } from '../../http/context.ts';
import { selectCustomers } from './select-customers.ts';

export function findCustomer(
  { transaction }: MemberContext,
  customerId: string,
): Promise<Customer | undefined> {
  return selectCustomers(transaction).where('id', '=', customerId).executeTakeFirst();
}

export async function getCustomer(context: MemberContext, customerId: string): Promise<Customer> {
  const customer = await findCustomer(context, customerId);
  if (!customer) {
    throw new ApiError('notFound', `customer ${customerId} does not exist`);
  }
  return customer;
}
