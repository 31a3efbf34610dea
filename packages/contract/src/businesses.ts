import { isTimeZone } from '@shoe-repair/domain/calendar-date';
import { isCurrency } from '@shoe-repair/domain/money';
import { COUNTRY_CODES } from '@shoe-repair/domain/phone-number';
import { PLANS } from '@shoe-repair/domain/plan';
import { z } from 'zod';
import {
  descriptionSchema,
  idSchema,
  languageSchema,
  nameSchema,
  notesSchema,
  phoneTextSchema,
  timestampSchema,
} from './field-schemas.ts';

const MAX_TURNAROUND_DAYS = 90;

const countryCodeSchema = z.enum(COUNTRY_CODES, { error: 'must be an ISO 3166-1 alpha-2 code' });
const currencySchema = z.string().refine(isCurrency, { error: 'must be an ISO 4217 code' });
const timeZoneSchema = z.string().refine(isTimeZone, { error: 'must be an IANA time zone name' });

export const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  currency: z.string(),
  countryCode: countryCodeSchema,
  timeZone: z.string(),
  language: languageSchema,
  phone: z.string().nullable(),
  address: z.string().nullable(),
  receiptFooter: z.string().nullable(),
  turnaroundDays: z.int(),
  isCurrencyLocked: z.boolean(),
  plan: z.enum(PLANS),
  premiumUntil: timestampSchema.nullable(),
});
export type Business = z.output<typeof businessSchema>;

export const createBusinessEndpoint = {
  method: 'POST',
  path: '/v1/businesses',
  access: { role: 'user' },
  input: z.object({
    name: nameSchema,
    ownerName: nameSchema,
    currency: currencySchema,
    countryCode: countryCodeSchema,
    timeZone: timeZoneSchema,
    language: languageSchema,
  }),
  output: businessSchema,
} as const;

/** Reads blank text as `null`, which clears the stored value. */
function createClearableTextSchema(textSchema: z.ZodString) {
  return textSchema.nullable().transform((text) => (text === '' ? null : text));
}

export const businessSettingsSchema = createBusinessEndpoint.input
  .omit({ ownerName: true })
  .extend({
    phone: createClearableTextSchema(phoneTextSchema),
    address: createClearableTextSchema(descriptionSchema),
    receiptFooter: createClearableTextSchema(notesSchema),
    turnaroundDays: z.int().min(0).max(MAX_TURNAROUND_DAYS),
  });

/** An omitted field keeps its value. */
export const updateBusinessEndpoint = {
  method: 'PATCH',
  path: '/v1/businesses/current',
  access: { role: 'owner' },
  input: businessSettingsSchema.partial(),
  output: businessSchema,
} as const;

/** The options for business setup. The server names them because Hermes has no `DisplayNames`. */
export const listRegionsEndpoint = {
  method: 'GET',
  path: '/v1/regions',
  access: { role: 'user' },
  input: z.object({ language: languageSchema }),
  output: z.object({
    countries: z.array(
      z.object({ code: countryCodeSchema, name: z.string(), timeZones: z.array(z.string()) }),
    ),
    currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  }),
} as const;
