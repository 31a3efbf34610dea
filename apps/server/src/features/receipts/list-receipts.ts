import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isDueFilter, type listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { parseSearchQuery } from '@shoe-repair/domain/search-query';
import { z } from 'zod';
import { createPage, parseCursor } from '../../database/pagination.ts';
import { assertPremium } from '../../http/access.ts';
import type { MemberContext } from '../../http/context.ts';
import { matchReceiptCustomer } from './match-receipt-customer.ts';
import { matchReceiptFilter } from './match-receipt-filter.ts';
import { addBalance, selectReceiptSummaries } from './receipt-summary.ts';

/** The exact number match sorts first, so its sort key is above every receipt number. */
const EXACT_MATCH_SORT_KEY = 2 ** 31 - 1;

export async function listReceipts(
  context: MemberContext,
  { query, filter, cursor, limit }: ParsedInput<typeof listReceiptsEndpoint>,
): Promise<Page<ReceiptSummary>> {
  const { transaction, business } = context;
  if (isDueFilter(filter)) {
    assertPremium(business);
  }
  const searchQuery = parseSearchQuery(query, business.countryCode);
  const exactNumber = searchQuery?.receiptNumber ?? null;
  const previousSortKey = parseCursor(cursor, z.int32());
  const filteredReceipts = selectReceiptSummaries(transaction).where(
    matchReceiptFilter(context, filter),
  );

  let pageQuery = filteredReceipts.orderBy('number', 'desc').limit(limit + 1);
  if (searchQuery) {
    pageQuery = pageQuery.where(await matchReceiptCustomer(transaction, searchQuery));
  }
  if (exactNumber !== null) {
    pageQuery = pageQuery.where('number', '!=', exactNumber);
  }
  if (previousSortKey !== null) {
    pageQuery = pageQuery.where('number', '<', previousSortKey);
  }
  const rows = await pageQuery.execute();
  if (exactNumber !== null && previousSortKey === null) {
    rows.unshift(...(await filteredReceipts.where('number', '=', exactNumber).execute()));
  }

  return createPage(rows.map(addBalance), limit, ({ number }) =>
    number === exactNumber ? EXACT_MATCH_SORT_KEY : number,
  );
}
