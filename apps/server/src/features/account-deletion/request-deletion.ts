import {
  WITHDRAWAL_DAY_COUNT,
  type DeletionSchedule,
  type requestDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import type { UserContext } from '../../http/context.ts';
import { consumeEmailCode } from '../auth/email-code.ts';
import { getDeletionSchedule } from './get-deletion-schedule.ts';

/** A repeated request returns the existing schedule, although its code is used by then. */
export async function requestDeletion(
  context: UserContext,
  { code }: ParsedInput<typeof requestDeletionEndpoint>,
): Promise<DeletionSchedule> {
  const { database, user, currentTime } = context;
  const schedule = await getDeletionSchedule(context);
  if (schedule.accountErasureAt) {
    return schedule;
  }
  await consumeEmailCode(context, { email: user.email, purpose: 'deletion' }, code);
  await database
    .updateTable('users')
    .set({ erasureAt: addDaysToTime(currentTime, WITHDRAWAL_DAY_COUNT) })
    .where('id', '=', user.id)
    .execute();
  return getDeletionSchedule(context);
}
