import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { sql } from 'kysely';
import { z } from 'zod';
import { createPage, cursorTimeSchema, parseCursor } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { selectReceiptSummaries } from './receipt-summary.ts';

const sortKeySchema = z.tuple([cursorTimeSchema, z.int32()]);

/** Returns one page of the ready receipts, earliest `readyAt` first. */
export async function listReadyReceipts(
  { transaction }: MemberContext,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<ReceiptSummary>> {
  const previousSortKey = parseCursor(cursor, sortKeySchema);
  let query = selectReceiptSummaries(transaction)
    .where('status', '=', sql.lit('ready'))
    .orderBy('readyAt')
    .orderBy('number')
    .limit(limit + 1);
  if (previousSortKey) {
    query = query.where(sql`(ready_at, number)`, '>', sql`(${sql.join(previousSortKey)})`);
  }
  return createPage(await query.execute(), limit, ({ readyAt, number }) => [readyAt, number]);
}
