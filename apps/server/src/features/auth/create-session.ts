import { randomUUID } from 'node:crypto';
import type { createSessionEndpoint } from '@shoe-repair/contract/auth';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { PublicContext } from '../../http/context.ts';
import { consumeEmailCode } from './email-code.ts';
import { deriveSessionToken, hashSessionToken } from './session-token.ts';

/** Creates the user on their first sign-in. A repeated request returns the same session. */
export async function createSession(
  context: PublicContext,
  { email, code, requestId = randomUUID() }: ParsedInput<typeof createSessionEndpoint>,
  expiresAt: Date | null = null,
): Promise<{ token: string }> {
  const { database, currentTime } = context;
  const language = await consumeEmailCode(context, { email, purpose: 'signIn' }, code, requestId);
  const user = await database
    .insertInto('users')
    .values({ id: randomUUID(), email, language, createdAt: currentTime })
    // Unlike `do nothing`, an update that changes nothing returns the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = deriveSessionToken(context.authSecret, { email, code, requestId });
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashSessionToken(token),
      userId: user.id,
      lastUsedAt: currentTime,
      expiresAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { token };
}
