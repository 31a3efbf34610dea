import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { listOtherReadyReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { ACTIVE_STATUSES } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { getReceiptPage } from './get-receipt-page.ts';
import { getReceipt } from './get-receipt.ts';
import { selectReceiptSummaries } from './receipt-summary.ts';

/** Includes an open receipt that has at least one ready item. */
export async function listOtherReadyReceipts(
  context: MemberContext,
  input: ParsedInput<typeof listOtherReadyReceiptsEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const { id, customer } = await getReceipt(context, input.receiptId);
  const receipts = selectReceiptSummaries(context.transaction)
    .where('customerId', '=', customer.id)
    .where('status', 'in', ACTIVE_STATUSES)
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('items')
          .select('items.id')
          .whereRef('items.receiptId', '=', 'receipts.id')
          .where('items.status', '=', 'ready'),
      ),
    )
    .where('id', '!=', id);
  return getReceiptPage(receipts, input);
}
