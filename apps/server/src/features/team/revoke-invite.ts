import { ApiError } from '@shoe-repair/contract/api-error';
import type { EmptyOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { revokeInviteEndpoint } from '@shoe-repair/contract/team';
import type { MemberContext } from '../../http/context.ts';

export async function revokeInvite(
  { transaction }: MemberContext,
  { inviteId }: ParsedInput<typeof revokeInviteEndpoint>,
): Promise<EmptyOutput> {
  // The row lock orders this against a concurrent join, so success means that nobody has joined.
  const { usedBy } = await transaction
    .selectFrom('invites')
    .select('usedBy')
    .where('id', '=', inviteId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `invite ${inviteId} does not exist`));
  if (usedBy !== null) {
    throw new ApiError('inviteAlreadyUsed', `member ${usedBy} joined with invite ${inviteId}`);
  }
  await transaction
    .updateTable('invites')
    .set({ revoked: true })
    .where('id', '=', inviteId)
    .execute();
  return {};
}
