import type { Customer } from '@shoe-repair/contract/customer-directory';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { listNewCustomersEndpoint } from '@shoe-repair/contract/reports';
import { createPage, parseCursor, timeSortKeySchema } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { selectCustomers } from '../customers/select-customers.ts';
import { matchNewCustomer } from './report-conditions.ts';

export async function listNewCustomers(
  { transaction, business }: MemberContext,
  { cursor, limit, ...range }: ParsedInput<typeof listNewCustomersEndpoint>,
): Promise<Page<Customer>> {
  const previousSortKey = parseCursor(cursor, timeSortKeySchema);
  let query = selectCustomers(transaction)
    .where(matchNewCustomer(range, business.timeZone))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (previousSortKey) {
    query = query.where((builder) =>
      builder(builder.refTuple('createdAt', 'id'), '<', builder.tuple(...previousSortKey)),
    );
  }
  return createPage(await query.execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}
