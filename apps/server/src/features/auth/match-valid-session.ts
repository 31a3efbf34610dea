import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database.ts';

const MAX_IDLE_DAY_COUNT = 90;

const builder = expressionBuilder<Tables, 'sessions'>();

/** The SQL condition under which a row of `sessions` has not expired at `currentTime`. */
export function matchValidSession(currentTime: Date): Expression<SqlBool> {
  const idleThreshold = addDaysToTime(currentTime, -MAX_IDLE_DAY_COUNT);
  return builder.and([
    builder('sessions.lastUsedAt', '>', idleThreshold.toISOString()),
    builder.or([
      builder('sessions.expiresAt', 'is', null),
      builder('sessions.expiresAt', '>', currentTime.toISOString()),
    ]),
  ]);
}
