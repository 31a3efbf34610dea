import { createHmac } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@shoe-repair/contract/team';
import { computeHmac } from '../../compute-hmac.ts';
import type { TenantKey } from '../../database/tables/column-types.ts';

/** Omits I, L, O, U, V, 0 and 1, and the digits that resemble Z, S, G and B. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTWXYZ3479';

/** Deriving the code from `secret` lets the owner read it again without the database storing it. */
export function deriveInviteCode(secret: string, { businessId, id }: TenantKey): string {
  const digest = createHmac('sha256', secret).update(`invite:${businessId}:${id}`).digest();
  const bytes = digest.subarray(0, INVITE_CODE_LENGTH);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns the value of `invites.code_hmac`, by which a typed code is looked up. */
export function computeInviteCodeHmac(secret: string, inviteCode: string): string {
  return computeHmac(secret, `inviteCode:${inviteCode}`);
}
