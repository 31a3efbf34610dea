import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Member, updateMemberEndpoint } from '@shoe-repair/contract/team';
import type { NotNull } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { assertEmployee } from './assert-employee.ts';

export async function updateMember(
  context: MemberContext,
  { memberId, permissions }: ParsedInput<typeof updateMemberEndpoint>,
): Promise<Member> {
  await assertEmployee(context, memberId);
  return context.transaction
    .updateTable('members')
    .set({ permissions })
    .where('id', '=', memberId)
    .where('active', '=', true)
    .returning(['id', 'name', 'role', 'permissions'])
    .$narrowType<{ name: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `member ${memberId} was removed`));
}
