import { LANGUAGES } from '@shoe-repair/domain/language';
import {
  MAX_AMOUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHONE_TEXT_LENGTH,
  MAX_SEARCH_QUERY_LENGTH,
} from '@shoe-repair/domain/limits';
import { z } from 'zod';

// With the `u` flag, this range matches a surrogate only when it is not part of a pair.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** PostgreSQL can store neither NUL nor a lone surrogate. */
const storableTextSchema = z
  .string()
  .refine((text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text), {
    error: 'must not contain NUL or a lone surrogate',
  })
  .normalize('NFC')
  .trim();

/** Collapses every run of white space, line breaks included, to one space. */
export const singleLineSchema = storableTextSchema.overwrite((text) => text.replace(/\s+/g, ' '));

export const nameSchema = singleLineSchema.min(1).max(MAX_NAME_LENGTH);
export const descriptionSchema = singleLineSchema.max(MAX_DESCRIPTION_LENGTH);
export const searchQuerySchema = singleLineSchema.max(MAX_SEARCH_QUERY_LENGTH);
export const notesSchema = storableTextSchema
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .max(MAX_NOTES_LENGTH);

/** A phone as typed. The server parses it for the business's country. */
export const phoneTextSchema = singleLineSchema.max(MAX_PHONE_TEXT_LENGTH);

export const idSchema = z.guid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES);
export const timestampSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01' && date <= '2999-12-31', {
    error: 'must be between 1900-01-01 and 2999-12-31',
  });

/** Minor units of the business's currency. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);

export const bytesSchema = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value), {
  error: 'must be binary data',
});
export const emptySchema = z.object({});

/** Makes a text field optional, and reads omitted and blank text as `null`. */
export function createOptionalTextSchema(textSchema: z.ZodString) {
  return textSchema.nullish().transform((text) => (text === '' ? null : (text ?? null)));
}
