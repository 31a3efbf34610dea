import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import {
  INVITE_LIFETIME_DAYS,
  type createInviteEndpoint,
  type Invite,
} from '@shoe-repair/contract/team';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import type { MemberIoContext } from '../../http/context.ts';
import { computeInviteCodeHmac, deriveInviteCode } from './invite-code.ts';
import { convertToInvite } from './invite-row.ts';

export async function createInvite(
  { business, authSecret, currentTime, runTenantTransaction }: MemberIoContext,
  { id = randomUUID(), permissions }: ParsedInput<typeof createInviteEndpoint>,
): Promise<Invite> {
  const key = { businessId: business.id, id };
  const row = await runTenantTransaction(async ({ transaction }) => {
    await transaction
      .insertInto('invites')
      .values({
        ...key,
        codeHmac: computeInviteCodeHmac(authSecret, deriveInviteCode(authSecret, key)),
        permissions,
        expiresAt: addDaysToTime(currentTime, INVITE_LIFETIME_DAYS),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return transaction
      .selectFrom('invites')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  });
  if (!isDeepStrictEqual(row.permissions, permissions)) {
    throw new ApiError('idConflict', `invite ${id} exists with other permissions`);
  }
  return convertToInvite(row, authSecret);
}
