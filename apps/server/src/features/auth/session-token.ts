import { hash } from 'node:crypto';
import { computeHmac } from '../../compute-hmac.ts';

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
