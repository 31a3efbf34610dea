import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import { calendarDateSchema } from '@shoe-repair/contract/field-schemas';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { listReportReceiptsEndpoint } from '@shoe-repair/contract/reports';
import { sql } from 'kysely';
import { z } from 'zod';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { selectReceiptSummaries } from '../receipts/receipt-summary.ts';
import { matchReportReceipt } from './report-conditions.ts';

const sortKeySchema = z.tuple([calendarDateSchema, z.int32()]);

export async function listReportReceipts(
  { transaction }: MemberContext,
  { serviceId, cursor, limit, ...range }: ParsedInput<typeof listReportReceiptsEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const previousSortKey = parseCursor(cursor, sortKeySchema);
  let query = selectReceiptSummaries(transaction)
    .where(matchReportReceipt(range))
    .orderBy('orderDate', 'desc')
    .orderBy('number', 'desc')
    .limit(limit + 1);
  if (serviceId) {
    query = query.where(sql<boolean>`${serviceId} = any(service_ids)`);
  }
  if (previousSortKey) {
    query = query.where((builder) =>
      builder(builder.refTuple('orderDate', 'number'), '<', builder.tuple(...previousSortKey)),
    );
  }
  return createPage(await query.execute(), limit, ({ orderDate, number }) => [orderDate, number]);
}
