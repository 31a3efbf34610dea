import { z } from 'zod';
import { amountSchema, idSchema, languageSchema, nameSchema } from './field-schemas.ts';
import { createPageSchema } from './pagination.ts';

const serviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  listPrice: amountSchema,
  builtIn: z.boolean(),
  archived: z.boolean(),
});
export type Service = z.output<typeof serviceSchema>;

const catalogInputSchema = z.object({
  /** The language in which the caller sees built-in names. Defaults to the business's language. */
  language: languageSchema.optional(),
});

/** Returns the whole catalog in one page, archived services included. */
export const listServicesEndpoint = {
  method: 'GET',
  path: '/v1/services',
  access: { role: 'member' },
  input: catalogInputSchema,
  output: createPageSchema(serviceSchema),
} as const;

export const createServiceEndpoint = {
  method: 'POST',
  path: '/v1/services',
  access: { role: 'member', permission: 'manageServices' },
  input: catalogInputSchema.extend({
    /** Makes the request idempotent. */
    id: idSchema.optional(),
    name: nameSchema,
    listPrice: amountSchema,
  }),
  output: serviceSchema,
} as const;

export const updateServiceEndpoint = {
  method: 'PATCH',
  path: '/v1/services/:serviceId',
  access: { role: 'member', permission: 'manageServices' },
  input: catalogInputSchema.extend({
    serviceId: idSchema,
    name: nameSchema.optional(),
    listPrice: amountSchema.optional(),
    archived: z.boolean().optional(),
  }),
  output: serviceSchema,
} as const;
