import type { discardDraftEndpoint } from '@shoe-repair/contract/drafts';
import type { EmptyOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { getDraft } from './get-draft.ts';

/** Item and photo rows cascade. The cleanup job deletes the photo files. */
export async function discardDraft(
  context: MemberContext,
  { id }: ParsedInput<typeof discardDraftEndpoint>,
): Promise<EmptyOutput> {
  await lockBusiness(context);
  const draft = await getDraft(context, id);
  await context.transaction.deleteFrom('receipts').where('id', '=', draft.id).execute();
  return {};
}
