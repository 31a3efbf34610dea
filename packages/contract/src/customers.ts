import { z } from 'zod';
import { idSchema, nameSchema, phoneTextSchema, searchQuerySchema } from './field-schemas.ts';
import { createPageSchema } from './pagination.ts';

export const customerContactSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** E.164. */
  phone: z.string().nullable(),
});
export type CustomerContact = z.output<typeof customerContactSchema>;

/** A saved customer, or a typed one. `phone: null` states that the customer has no phone. */
export const customerInputSchema = z.union(
  [z.object({ id: idSchema }), z.object({ name: nameSchema, phone: phoneTextSchema.nullable() })],
  { error: 'must be { id } or { name, phone }' },
);
export type CustomerInput = z.output<typeof customerInputSchema>;

const customerSuggestionSchema = customerContactSchema.extend({ receiptCount: z.int() });
export type CustomerSuggestion = z.output<typeof customerSuggestionSchema>;

/** The intake picker, on every plan: a few matches, or none for a blank `query`. */
export const listCustomerSuggestionsEndpoint = {
  method: 'GET',
  path: '/v1/customer-suggestions',
  access: { role: 'member' },
  input: z.object({ query: searchQuerySchema }),
  output: createPageSchema(customerSuggestionSchema),
} as const;
