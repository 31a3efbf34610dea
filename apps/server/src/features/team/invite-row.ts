import type { Invite } from '@shoe-repair/contract/team';
import type { Selectable } from 'kysely';
import type { DatabaseTransaction, Tables } from '../../database/database.ts';
import { deriveInviteCode } from './invite-code.ts';

export function selectOpenInvites(transaction: DatabaseTransaction, currentTime: Date) {
  return transaction
    .selectFrom('invites')
    .selectAll()
    .where('usedBy', 'is', null)
    .where('revoked', '=', false)
    .where('expiresAt', '>', currentTime.toISOString());
}

export function convertToInvite(row: Selectable<Tables['invites']>, secret: string): Invite {
  return {
    id: row.id,
    inviteCode: deriveInviteCode(secret, row),
    permissions: row.permissions,
    expiresAt: row.expiresAt,
  };
}
