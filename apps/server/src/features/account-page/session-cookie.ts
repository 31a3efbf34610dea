import type { PageRequest } from '../../http/page-route.ts';
import type { PublicPageContext } from './account-page-context.ts';

const COOKIE_NAME = 'session';
const COOKIE_PATH = '/account';
/** Short, because the page may be opened on a shared computer. */
const COOKIE_LIFETIME_SECONDS = 3_600;

export function getCookieExpiryTime(currentTime: Date): Date {
  return new Date(currentTime.getTime() + COOKIE_LIFETIME_SECONDS * 1_000);
}

export function getSessionCookie(request: PageRequest): string | undefined {
  return request.cookies[COOKIE_NAME];
}

export function setSessionCookie({ reply, publicUrl }: PublicPageContext, token: string): void {
  reply.setCookie(COOKIE_NAME, token, {
    path: COOKIE_PATH,
    maxAge: COOKIE_LIFETIME_SECONDS,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  });
}

export function clearSessionCookie({ reply }: PublicPageContext): void {
  reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH });
}
