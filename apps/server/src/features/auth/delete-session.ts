import type { EmptyOutput } from '@shoe-repair/contract/endpoint';
import type { UserContext } from '../../http/context.ts';

export async function deleteSession({ database, tokenHash }: UserContext): Promise<EmptyOutput> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  return {};
}

export async function deleteOtherSessions({
  database,
  user,
  tokenHash,
}: UserContext): Promise<EmptyOutput> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('tokenHash', '!=', tokenHash)
    .execute();
  return {};
}
