import type { ServerContext, Session } from '../../http/context.ts';
import { convertToAccount, selectAccounts } from '../account/get-account.ts';
import { matchValidSession } from './match-valid-session.ts';
import { hashSessionToken } from './session-token.ts';

/** Limits writes to `sessions.last_used_at` to one an hour per session. */
const RENEWAL_INTERVAL_MILLISECONDS = 3_600_000;

/** Reads the membership on every request, so a removal or a permission change applies at once. */
export async function findSession(
  { database, getCurrentTime }: ServerContext,
  token: string | undefined,
): Promise<Session | null> {
  if (!token) {
    return null;
  }
  const currentTime = getCurrentTime();
  const tokenHash = hashSessionToken(token);
  const row = await selectAccounts(database)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.lastUsedAt')
    .where('sessions.tokenHash', '=', tokenHash)
    .where(matchValidSession(currentTime))
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  if (currentTime.getTime() - Date.parse(row.lastUsedAt) > RENEWAL_INTERVAL_MILLISECONDS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: currentTime })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { ...convertToAccount(row, currentTime), tokenHash };
}
