import { addDaysToTime } from './calendar-date.ts';

const LIFETIME_DAYS_AFTER_CLOSING = 90;

export const STATUS_PAGE_PATH = '/r/:token';
/** 16 bytes in base64url. */
export const STATUS_TOKEN_PATTERN = /^[\w-]{22}$/;

export function buildStatusUrl(publicUrl: string, token: string): string {
  return publicUrl + STATUS_PAGE_PATH.replace(':token', token);
}

/** Accepts any origin, so that printed codes still scan after the server's address changes. */
export function parseStatusToken(url: string): string | null {
  const token = /^https?:\/\/[^/]+\/r\/(.+)$/.exec(url.trim())?.[1] ?? '';
  return STATUS_TOKEN_PATTERN.test(token) ? token : null;
}

/** `closedAt` is the time of the handover or cancellation, or `null` before either. */
export function isStatusLinkExpired(closedAt: string | null, currentTime: Date): boolean {
  return (
    closedAt !== null &&
    currentTime >= addDaysToTime(new Date(closedAt), LIFETIME_DAYS_AFTER_CLOSING)
  );
}
