import type { DeletionSchedule } from '@shoe-repair/contract/account-deletion';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { Database } from '../../database/database.ts';
import type { UserContext } from '../../http/context.ts';
import { getDeletionSchedule } from './get-deletion-schedule.ts';

export async function withdrawDeletion(context: UserContext): Promise<DeletionSchedule> {
  await clearErasureTime(context.database, context.user.id);
  return getDeletionSchedule(context);
}

/** An erasure in progress holds the user's row lock, so this either prevents it or fails. */
export async function clearErasureTime(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('users')
    .set({ erasureAt: null })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `user ${userId} was erased`));
}
