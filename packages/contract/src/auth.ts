import { DEFAULT_LANGUAGE } from '@shoe-repair/domain/language';
import { MAX_EMAIL_LENGTH } from '@shoe-repair/domain/limits';
import { normalizeCharacters } from '@shoe-repair/domain/normalize-characters';
import { z } from 'zod';
import { emptySchema, idSchema, languageSchema } from './field-schemas.ts';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .overwrite(normalizeCharacters)
  .trim()
  .toLowerCase()
  .pipe(z.email());

export const emailCodeSchema = z
  .string()
  .overwrite((text) => normalizeCharacters(text).replace(/[\s-]/g, ''))
  .regex(/^\d*$/)
  .length(EMAIL_CODE_LENGTH);

export const createSignInCodeEndpoint = {
  method: 'POST',
  path: '/v1/sign-in-codes',
  access: { role: 'public' },
  input: z.object({ email: emailSchema, language: languageSchema.default(DEFAULT_LANGUAGE) }),
  output: emptySchema,
} as const;

export const createSessionEndpoint = {
  method: 'POST',
  path: '/v1/sessions',
  access: { role: 'public' },
  input: z.object({
    email: emailSchema,
    code: emailCodeSchema,
    /** A random id that makes the request idempotent while the code has time and attempts left. */
    requestId: idSchema.optional(),
  }),
  output: z.object({ token: z.string() }),
} as const;

export const deleteSessionEndpoint = {
  method: 'DELETE',
  path: '/v1/sessions/current',
  access: { role: 'user' },
  input: emptySchema,
  output: emptySchema,
} as const;

export const deleteOtherSessionsEndpoint = {
  method: 'DELETE',
  path: '/v1/sessions/others',
  access: { role: 'user' },
  input: emptySchema,
  output: emptySchema,
} as const;
