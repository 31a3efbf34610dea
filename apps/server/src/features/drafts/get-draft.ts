import { ApiError } from '@shoe-repair/contract/api-error';
import type { Draft } from '@shoe-repair/contract/drafts';
import type { MemberContext } from '../../http/context.ts';
import { assertCurrentVersion } from '../receipts/lock-receipt.ts';
import { convertToDraft, selectDraftRows, type DraftRow } from './draft-row.ts';

export async function getDraft(context: MemberContext, draftId: string): Promise<Draft> {
  const row = await findDraftRow(context, draftId);
  if (!row) {
    throw new ApiError('notFound', `draft ${draftId} does not exist`);
  }
  return convertToDraft(row);
}

/** Throws `invalidStatus` if the draft has become a receipt. */
export async function findDraftRow(
  { transaction }: MemberContext,
  draftId: string,
): Promise<DraftRow | undefined> {
  const row = await selectDraftRows(transaction).where('id', '=', draftId).executeTakeFirst();
  if (row && row.status !== 'draft') {
    throw new ApiError('invalidStatus', `status is ${row.status}, expected draft`);
  }
  return row;
}

/** Only version 0 may have no row, so that a stale device cannot restore a discarded draft. */
export function assertDraftVersion(row: DraftRow | undefined, version: number): void {
  if (row) {
    assertCurrentVersion(row, version);
  } else if (version !== 0) {
    throw new ApiError('notFound', `draft of version ${version} does not exist`);
  }
}
