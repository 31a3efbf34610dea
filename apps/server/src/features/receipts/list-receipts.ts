import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isDueFilter, type listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { parseSearchQuery } from '@shoe-repair/domain/search-query';
import { expressionBuilder } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../../database/database.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import { assertPremium } from '../../http/access.ts';
import type { MemberContext } from '../../http/context.ts';
import { listReadyReceipts } from './list-ready-receipts.ts';
import { matchReceiptFilter } from './match-receipt-filter.ts';
import { selectReceiptSummaries } from './receipt-summary.ts';
import { searchReceiptNumbers } from './search-receipt-numbers.ts';

/** The exact number match sorts first, so its sort key is above every receipt number. */
const EXACT_MATCH_SORT_KEY = 2 ** 31 - 1;

const builder = expressionBuilder<Tables, 'receipts'>();

export async function listReceipts(
  context: MemberContext,
  { query, filter, cursor, limit }: ParsedInput<typeof listReceiptsEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const { transaction, business } = context;
  if (isDueFilter(filter)) {
    assertPremium(business);
  }
  const searchQuery = parseSearchQuery(query, business.countryCode);
  if (filter === 'ready' && !searchQuery) {
    return listReadyReceipts(context, { cursor, limit });
  }
  const exactNumber = searchQuery?.receiptNumber ?? null;
  const previousSortKey = parseCursor(cursor, z.int32());
  const filterCondition = matchReceiptFilter(context, filter);

  let condition = filterCondition;
  if (exactNumber !== null) {
    condition = builder.and([condition, builder('number', '!=', exactNumber)]);
  }
  if (previousSortKey !== null) {
    condition = builder.and([condition, builder('number', '<', previousSortKey)]);
  }
  if (searchQuery) {
    const page = { condition, limit: limit + 1 };
    const numbers = await searchReceiptNumbers(transaction, searchQuery, page);
    condition = builder('number', '=', builder.fn.any(builder.val(numbers)));
  }

  const receipts = selectReceiptSummaries(transaction);
  const rows = await receipts
    .where(condition)
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  if (exactNumber !== null && previousSortKey === null) {
    const exactMatch = receipts.where(filterCondition).where('number', '=', exactNumber);
    rows.unshift(...(await exactMatch.execute()));
  }

  return createPage(rows, limit, ({ number }) =>
    number === exactNumber ? EXACT_MATCH_SORT_KEY : number,
  );
}
