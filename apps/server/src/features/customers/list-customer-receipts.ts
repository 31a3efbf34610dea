import type { listCustomerReceiptsEndpoint } from '@shoe-repair/contract/customer-directory';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { ACTIVE_STATUSES } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { getReceiptPage } from '../receipts/get-receipt-page.ts';
import { selectReceiptSummaries } from '../receipts/receipt-summary.ts';
import { getCustomer } from './get-customer.ts';

export async function listCustomerReceipts(
  context: MemberContext,
  input: ParsedInput<typeof listCustomerReceiptsEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const { id: customerId } = await getCustomer(context, input.customerId);
  const receipts = selectReceiptSummaries(context.transaction)
    .where('customerId', '=', customerId)
    .where('status', input.filter === 'active' ? 'in' : 'not in', ACTIVE_STATUSES);
  return getReceiptPage(receipts, input);
}
