import { randomInt, randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@shoe-repair/contract/auth';
import type { Language } from '@shoe-repair/domain/language';
import { computeHmac } from '../../compute-hmac.ts';
import type { Tables } from '../../database/database.ts';
import { renderEmail, type EmailContent } from '../../html/render-email.ts';
import type { PublicContext } from '../../http/context.ts';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../../http/rate-limiter.ts';

const MAX_ATTEMPT_COUNT = 5;

// The daily cap on codes also caps guesses per email, at `MAX_ATTEMPT_COUNT` for each code.
const CODE_LIMITS_PER_EMAIL = [
  { name: 'codesPerEmail', maxRequestCount: 5, windowSeconds: 10 * SECONDS_PER_MINUTE },
  { name: 'dailyCodesPerEmail', maxRequestCount: 15, windowSeconds: SECONDS_PER_DAY },
];
// Mobile carriers put many subscribers behind one address, so these limits are higher.
const CODE_LIMITS_PER_ADDRESS = [
  { name: 'codesPerAddress', maxRequestCount: 60, windowSeconds: 10 * SECONDS_PER_MINUTE },
  { name: 'dailyCodesPerAddress', maxRequestCount: 500, windowSeconds: SECONDS_PER_DAY },
];
const ATTEMPT_LIMITS_PER_ADDRESS = [
  { name: 'codeAttemptsPerAddress', maxRequestCount: 200, windowSeconds: 10 * SECONDS_PER_MINUTE },
];

interface EmailCodeKey {
  email: string;
  purpose: Tables['emailCodes']['purpose'];
}

/** Mails a new code, which then replaces any earlier one for the same email and purpose. */
export async function sendEmailCode(
  context: PublicContext,
  { language, ...key }: EmailCodeKey & { language: Language },
  composeEmail: (code: string) => EmailContent,
): Promise<void> {
  await context.rateLimiter.countRequest(CODE_LIMITS_PER_ADDRESS, context.clientAddress);
  await context.rateLimiter.countRequest(CODE_LIMITS_PER_EMAIL, key.email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  try {
    await context.mailer.sendEmail(renderEmail(key.email, language, composeEmail(code)));
  } catch (cause) {
    // No code is stored, so there is nothing to guess, and an outage must not lock the user out.
    await context.rateLimiter.uncountRequest(CODE_LIMITS_PER_EMAIL, key.email);
    throw new ApiError('mailUnavailable', 'the SMTP server did not accept the email', { cause });
  }

  const values = {
    codeHmac: computeCodeHmac(context.authSecret, key, code),
    language,
    attemptCount: 0,
    expiresAt: new Date(context.currentTime.getTime() + EMAIL_CODE_LIFETIME_MINUTES * 60_000),
  };
  await context.database
    .insertInto('emailCodes')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
}

/**
 * Verifies the code and binds it to `requestId`, so that only a repetition of the same request can
 * use it again. Returns the language that it was requested in.
 */
export async function consumeEmailCode(
  context: PublicContext,
  key: EmailCodeKey,
  code: string,
  requestId: string = randomUUID(),
): Promise<Language> {
  await context.rateLimiter.countRequest(ATTEMPT_LIMITS_PER_ADDRESS, context.clientAddress);

  // Each statement commits alone: a failed attempt stays counted, and concurrent attempts can
  // neither exceed `MAX_ATTEMPT_COUNT` nor bind the code twice.
  await context.database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and(key))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', context.currentTime.toISOString())
    .returning('attemptCount')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  const unusedCodeHmac = computeCodeHmac(context.authSecret, key, code);
  const usedCodeHmac = computeCodeHmac(context.authSecret, key, `${code}:${requestId}`);
  const { language } = await context.database
    .updateTable('emailCodes')
    .set({ codeHmac: usedCodeHmac })
    .where((builder) => builder.and(key))
    .where('codeHmac', 'in', [unusedCodeHmac, usedCodeHmac])
    .returning('language')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  return language;
}

function computeCodeHmac(secret: string, { email, purpose }: EmailCodeKey, code: string): string {
  return computeHmac(secret, `${purpose}:${email}:${code}`);
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalidSignInCode', 'code is wrong, expired, used or out of attempts');
}
