import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { z } from 'zod';
import { createPage, parseCursor } from '../../database/pagination.ts';
import { type selectReceiptSummaries } from './receipt-summary.ts';

/** Returns one page of `receipts`, highest number first. */
export async function getReceiptPage(
  receipts: ReturnType<typeof selectReceiptSummaries>,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<ReceiptSummary>> {
  const previousNumber = parseCursor(cursor, z.int32());
  let query = receipts.orderBy('number', 'desc').limit(limit + 1);
  if (previousNumber !== null) {
    query = query.where('number', '<', previousNumber);
  }
  return createPage(await query.execute(), limit, ({ number }) => number);
}
