import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { listReceivablesEndpoint } from '@shoe-repair/contract/reports';
import type { MemberContext } from '../../http/context.ts';
import { getReceiptPage } from '../receipts/get-receipt-page.ts';
import { matchReceiptFilter } from '../receipts/match-receipt-filter.ts';
import { selectReceiptSummaries } from '../receipts/receipt-summary.ts';
import { matchReceivable } from './report-conditions.ts';

export function listReceivables(
  context: MemberContext,
  input: ParsedInput<typeof listReceivablesEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const receipts = selectReceiptSummaries(context.transaction)
    .where(matchReceivable())
    .where(matchReceiptFilter(context, input.status));
  return getReceiptPage(receipts, input);
}
