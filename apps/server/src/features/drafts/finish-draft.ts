import type { finishDraftEndpoint } from '@shoe-repair/contract/drafts';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { getReceipt } from '../receipts/get-receipt.ts';
import { issueReceipt } from '../receipts/issue-receipt.ts';
import { isRepeatedRequest } from '../receipts/receipt-events.ts';
import { assertDraftVersion, findDraftRow } from './get-draft.ts';

export async function finishDraft(
  context: MemberContext,
  { version, ...input }: ParsedInput<typeof finishDraftEndpoint>,
): Promise<Receipt> {
  await lockBusiness(context);
  if (await isRepeatedRequest(context, { id: input.id, input })) {
    return getReceipt(context, input.id);
  }
  const row = await findDraftRow(context, input.id);
  assertDraftVersion(row, version);
  return issueReceipt(context, input, row);
}
