import { matchValidSession } from '../auth/match-valid-session.ts';
import type { CleanupContext } from './cleanup-step.ts';

export async function deleteExpiredRows({ database, currentTime }: CleanupContext): Promise<void> {
  const timestamp = currentTime.toISOString();
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', timestamp).execute();
  await database.deleteFrom('invites').where('expiresAt', '<=', timestamp).execute();
  await database.deleteFrom('rateLimits').where('expire', '<=', currentTime.getTime()).execute();
  await database
    .deleteFrom('sessions')
    .where((builder) => builder.not(matchValidSession(currentTime)))
    .execute();
}
