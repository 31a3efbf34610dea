import { z } from 'zod';
import {
  bytesSchema,
  createOptionalTextSchema,
  descriptionSchema,
  idSchema,
  languageSchema,
  nameSchema,
  notesSchema,
  phoneTextSchema,
} from './field-schemas.ts';

/** The customer's copy of the receipt, in the business language. */
export const getReceiptImageEndpoint = {
  method: 'GET',
  path: '/v1/receipts/:receiptId/image',
  access: { role: 'member' },
  download: { contentType: 'image/png' },
  input: z.object({ receiptId: idSchema }),
  output: bytesSchema,
} as const;

/** A black-and-white label for one item, for 58 mm and label printers. */
export const getTagImageEndpoint = {
  method: 'GET',
  path: '/v1/receipts/:receiptId/items/:itemId/tag',
  access: { role: 'member' },
  download: { contentType: 'image/png' },
  input: z.object({ receiptId: idSchema, itemId: idSchema }),
  output: bytesSchema,
} as const;

/** Renders a sample receipt with business details that have not been saved. It stores nothing. */
export const previewReceiptImageEndpoint = {
  method: 'POST',
  path: '/v1/receipt-image-previews',
  access: { role: 'owner' },
  input: z.object({
    name: nameSchema,
    phone: createOptionalTextSchema(phoneTextSchema),
    address: createOptionalTextSchema(descriptionSchema),
    receiptFooter: createOptionalTextSchema(notesSchema),
    language: languageSchema,
  }),
  output: z.object({ dataUrl: z.string(), width: z.int(), height: z.int() }),
} as const;
