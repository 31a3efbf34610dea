import type { Draft, listDraftsEndpoint } from '@shoe-repair/contract/drafts';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import { idSchema, timestampSchema } from '@shoe-repair/contract/field-schemas';
import type { Page } from '@shoe-repair/contract/pagination';
import { z } from 'zod';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { convertToDraft, selectDraftRows } from './draft-row.ts';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function listDrafts(
  { transaction }: MemberContext,
  { cursor, limit }: ParsedInput<typeof listDraftsEndpoint>,
): Promise<Page<Draft>> {
  const previousSortKey = parseCursor(cursor, sortKeySchema);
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
