import type { DeletionSchedule } from '@shoe-repair/contract/account-deletion';
import type { UserContext } from '../../http/context.ts';

export function getDeletionSchedule({
  database,
  user,
  membership,
}: UserContext): Promise<DeletionSchedule> {
  return database
    .selectNoFrom((builder) => [
      builder
        .selectFrom('users')
        .select('erasureAt')
        .where('id', '=', user.id)
        .as('accountErasureAt'),
      builder
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select('users.erasureAt')
        .where('members.businessId', '=', membership?.business.id ?? null)
        .where('members.role', '=', 'owner')
        .as('businessErasureAt'),
    ])
    .executeTakeFirstOrThrow();
}
