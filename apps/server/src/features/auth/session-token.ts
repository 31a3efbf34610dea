import { hash } from 'node:crypto';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import { computeHmac } from '../../compute-hmac.ts';

const MAX_IDLE_DAY_COUNT = 90;

/** Deriving the token lets a repeated sign-in return it again without the database storing it. */
export function deriveSessionToken(
  secret: string,
  { email, code, requestId }: { email: string; code: string; requestId: string },
): string {
  return computeHmac(secret, `session:${email}:${code}:${requestId}`);
}

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** A session last used at or before the returned time has expired. */
export function getSessionExpiryThreshold(currentTime: Date): string {
  return addDaysToTime(currentTime, -MAX_IDLE_DAY_COUNT).toISOString();
}
