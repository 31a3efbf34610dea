import type { Draft, listDraftsEndpoint } from '@shoe-repair/contract/drafts';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import { createPage, parseCursor, timeSortKeySchema } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { convertToDraft, selectDraftRows } from './draft-row.ts';

export async function listDrafts(
  { transaction }: MemberContext,
  { cursor, limit }: ParsedInput<typeof listDraftsEndpoint>,
): Promise<Page<Draft>> {
  const previousSortKey = parseCursor(cursor, timeSortKeySchema);
  let query = selectDraftRows(transaction)
    .where('status', '=', 'draft')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (previousSortKey) {
    query = query.where((builder) =>
      builder(builder.refTuple('updatedAt', 'id'), '<', builder.tuple(...previousSortKey)),
    );
  }
  const rows = await query.execute();
  return createPage(rows.map(convertToDraft), limit, ({ updatedAt, id }) => [updatedAt, id]);
}
