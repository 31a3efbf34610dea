import { hash, randomBytes } from 'node:crypto';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';

const TOKEN_BYTE_COUNT = 32;
const MAX_IDLE_DAY_COUNT = 90;

export function generateSessionToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** A session last used at or before the returned time has expired. */
export function getSessionExpiryThreshold(currentTime: Date): string {
  return addDaysToTime(currentTime, -MAX_IDLE_DAY_COUNT).toISOString();
}
