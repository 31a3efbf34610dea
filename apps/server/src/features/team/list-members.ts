import type { Page } from '@shoe-repair/contract/pagination';
import type { Member } from '@shoe-repair/contract/team';
import type { NotNull } from 'kysely';
import type { MemberContext } from '../../http/context.ts';

export async function listMembers({ transaction }: MemberContext): Promise<Page<Member>> {
  const members = await transaction
    .selectFrom('members')
    .select(['id', 'name', 'role', 'permissions'])
    .where('active', '=', true)
    .orderBy((member) => member('role', '=', 'owner'), 'desc')
    .orderBy('createdAt')
    .orderBy('name')
    .$narrowType<{ name: NotNull }>()
    .execute();
  return { data: members, nextCursor: null };
}
