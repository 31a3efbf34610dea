import { z } from 'zod';
import { emptySchema, idSchema } from './field-schemas.ts';

const erasurePreviewSchema = z.object({
  /** The receipts that are open or ready. */
  activeReceiptCount: z.int(),
  balance: z.int(),
});
export type ErasurePreview = z.output<typeof erasurePreviewSchema>;

export const previewCustomerErasureEndpoint = {
  method: 'GET',
  path: '/v1/customers/:customerId/erasure',
  access: { role: 'owner' },
  input: z.object({ customerId: idSchema }),
  output: erasurePreviewSchema,
} as const;

/** Removes the customer's personal data. Receipt numbers, services and amounts stay. */
export const eraseCustomerEndpoint = {
  method: 'PUT',
  path: '/v1/customers/:customerId/erasure',
  access: { role: 'owner' },
  input: z.object({ customerId: idSchema }),
  output: emptySchema,
} as const;
