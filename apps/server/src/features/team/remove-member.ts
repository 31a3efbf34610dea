import type { EmptyOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { removeMemberEndpoint } from '@shoe-repair/contract/team';
import type { MemberContext } from '../../http/context.ts';
import { assertEmployee } from './assert-employee.ts';

/** Deactivates the member. The row stays, because receipts, payments and events reference it. */
export async function removeMember(
  context: MemberContext,
  { memberId }: ParsedInput<typeof removeMemberEndpoint>,
): Promise<EmptyOutput> {
  await assertEmployee(context, memberId);
  await context.transaction
    .updateTable('members')
    .set({ active: false })
    .where('id', '=', memberId)
    .execute();
  return {};
}
