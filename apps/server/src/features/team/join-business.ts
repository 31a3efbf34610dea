import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { joinBusinessEndpoint, Member } from '@shoe-repair/contract/team';
import type { DatabaseTransaction } from '../../database/database.ts';
import type { UserContext } from '../../http/context.ts';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../../http/rate-limiter.ts';
import { lockMembership } from '../account/lock-membership.ts';
import { computeInviteCodeHmac } from './invite-code.ts';
import { selectOpenInvites } from './invite-row.ts';

const ATTEMPT_LIMITS_PER_USER = [
  { name: 'joinsPerUser', maxRequestCount: 10, windowSeconds: 10 * SECONDS_PER_MINUTE },
  { name: 'dailyJoinsPerUser', maxRequestCount: 30, windowSeconds: SECONDS_PER_DAY },
];
const ATTEMPT_LIMITS_PER_ADDRESS = [
  { name: 'joinsPerAddress', maxRequestCount: 100, windowSeconds: 10 * SECONDS_PER_MINUTE },
  { name: 'dailyJoinsPerAddress', maxRequestCount: 500, windowSeconds: SECONDS_PER_DAY },
];

/** A member who repeats the request with the code that they used gets their membership. */
export async function joinBusiness(
  { database, rateLimiter, authSecret, clientAddress, user, currentTime }: UserContext,
  { inviteCode, name }: ParsedInput<typeof joinBusinessEndpoint>,
): Promise<Member> {
  await rateLimiter.countRequest(ATTEMPT_LIMITS_PER_ADDRESS, clientAddress);
  await rateLimiter.countRequest(ATTEMPT_LIMITS_PER_USER, user.id);
  const codeHmac = computeInviteCodeHmac(authSecret, inviteCode);

  return database.transaction().execute(async (transaction) => {
    const membership = await lockMembership(transaction, user.id, currentTime);
    if (membership) {
      await assertInviteUsedBy(transaction, codeHmac, membership.member.id);
      return membership.member;
    }

    // A concurrent join waits for this row lock, and then no longer finds the invite open.
    const { businessId, permissions } = await selectOpenInvites(transaction, currentTime)
      .where('codeHmac', '=', codeHmac)
      .forUpdate()
      .executeTakeFirstOrThrow(
        () => new ApiError('invalidInviteCode', 'inviteCode is wrong, expired, used or revoked'),
      );
    const details = { name, role: 'employee', permissions } as const;
    // A removed member gets their former row back, which their payments and events reference.
    const { id } = await transaction
      .insertInto('members')
      .values({ businessId, id: randomUUID(), userId: user.id, createdAt: currentTime, ...details })
      .onConflict((conflict) =>
        conflict.columns(['businessId', 'userId']).doUpdateSet({ ...details, active: true }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('invites')
      .set({ usedBy: id })
      .where('codeHmac', '=', codeHmac)
      .execute();
    return { id, ...details };
  });
}

async function assertInviteUsedBy(
  transaction: DatabaseTransaction,
  codeHmac: string,
  memberId: string,
): Promise<void> {
  await transaction
    .selectFrom('invites')
    .select('id')
    .where('codeHmac', '=', codeHmac)
    .where('usedBy', '=', memberId)
    .executeTakeFirstOrThrow(
      () => new ApiError('alreadyMember', `user is already member ${memberId} of a business`),
    );
}
