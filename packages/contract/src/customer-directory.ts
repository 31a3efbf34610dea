import { z } from 'zod';
import { customerContactSchema } from './customers.ts';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  notesSchema,
  phoneTextSchema,
  searchQuerySchema,
  timestampSchema,
} from './field-schemas.ts';
import { createPageSchema, pageInputSchema } from './pagination.ts';
import { receiptSummarySchema } from './receipt.ts';

const READ_ACCESS = { role: 'member', plan: 'premium' } as const;
const WRITE_ACCESS = { ...READ_ACCESS, permission: 'manageCustomers' } as const;

export const customerSchema = customerContactSchema.extend({
  notes: z.string().nullable(),
  isErased: z.boolean(),
  version: z.int(),
  createdAt: timestampSchema,
  /** The sum of the balances of the customer's receipts. */
  balance: z.int(),
  /** Includes cancelled receipts, and excludes drafts. */
  receiptCount: z.int(),
});
export type Customer = z.output<typeof customerSchema>;

export const customerContentSchema = z.object({
  name: nameSchema,
  phone: phoneTextSchema.nullable(),
  notes: createOptionalTextSchema(notesSchema),
});
export type CustomerContent = z.output<typeof customerContentSchema>;

/** Ordered by name. */
export const listCustomersEndpoint = {
  method: 'GET',
  path: '/v1/customers',
  access: READ_ACCESS,
  input: pageInputSchema.extend({ query: searchQuerySchema.default('') }),
  output: createPageSchema(customerSchema),
} as const;

export const getCustomerEndpoint = {
  method: 'GET',
  path: '/v1/customers/:customerId',
  access: READ_ACCESS,
  input: z.object({ customerId: idSchema }),
  output: customerSchema,
} as const;

/** `phoneInUse` and `idConflict` carry the conflicting customer in `details.customer`. */
export const createCustomerEndpoint = {
  method: 'POST',
  path: '/v1/customers',
  access: WRITE_ACCESS,
  input: customerContentSchema.extend({ id: idSchema }),
  output: customerSchema,
} as const;

/** `phoneInUse` and `versionConflict` carry the conflicting customer in `details.customer`. */
export const updateCustomerEndpoint = {
  method: 'PUT',
  path: '/v1/customers/:customerId',
  access: WRITE_ACCESS,
  input: customerContentSchema.extend({ customerId: idSchema, version: z.int() }),
  output: customerSchema,
} as const;

/** `active` is open or ready; `past` is handed over or cancelled. */
const customerReceiptFilterSchema = z.enum(['active', 'past']);
export type CustomerReceiptFilter = z.output<typeof customerReceiptFilterSchema>;

/** Newest first. */
export const listCustomerReceiptsEndpoint = {
  method: 'GET',
  path: '/v1/customers/:customerId/receipts',
  access: READ_ACCESS,
  input: pageInputSchema.extend({ customerId: idSchema, filter: customerReceiptFilterSchema }),
  output: createPageSchema(receiptSummarySchema),
} as const;
