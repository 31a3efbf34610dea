import {
  MAX_AMOUNT,
  MAX_ITEMS_PER_RECEIPT,
  MAX_PHOTOS_PER_ITEM,
  MAX_SERVICES_PER_ITEM,
} from '@shoe-repair/domain/limits';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import { z } from 'zod';
import {
  amountSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  descriptionSchema,
  idSchema,
  notesSchema,
} from './field-schemas.ts';
import { annotationListSchema } from './photo-annotation.ts';
import { isItemIdentified, isPickupDateValid } from '@shoe-repair/domain/receipt-rules';

const itemInputSchema = z.object({
  id: idSchema,
  services: z
    .array(z.object({ serviceId: idSchema, price: amountSchema }))
    .max(MAX_SERVICES_PER_ITEM),
  /** Overrides the sum of the service prices. */
  price: amountSchema.nullish(),
  description: createOptionalTextSchema(descriptionSchema),
  /** Declares the item's photos in order. Their bytes are uploaded afterwards. */
  photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_ITEM).default([]),
  /** Looked up for each of `photoIds`. A photo without an entry keeps its stored annotations. */
  photoAnnotations: z.record(idSchema, annotationListSchema).optional(),
});
export type ItemInput = z.output<typeof itemInputSchema>;

/** The content of a receipt, without the rules that require it to be complete. */
export const draftContentSchema = z.object({
  orderDate: calendarDateSchema,
  pickupDate: calendarDateSchema,
  notes: createOptionalTextSchema(notesSchema),
  items: createItemListSchema(itemInputSchema),
});

/** The fields that creating and editing a receipt have in common. */
export const receiptContentSchema = draftContentSchema
  .extend({
    items: createItemListSchema(
      itemInputSchema.refine(isItemIdentified, { error: 'must have a service or a description' }),
    ),
  })
  .refine(isPickupDateValid, { path: ['pickupDate'], error: 'must not be before orderDate' });
export type ReceiptContent = z.output<typeof receiptContentSchema>;

function createItemListSchema(itemSchema: typeof itemInputSchema) {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_ITEMS_PER_RECEIPT)
    .refine(hasUniqueIds, { error: 'item ids and photo ids must be unique' })
    .refine((items) => calculateTotal(items) <= MAX_AMOUNT, {
      error: `total must be at most ${MAX_AMOUNT}`,
    });
}

function hasUniqueIds(items: ItemInput[]): boolean {
  const ids = items.flatMap((item) => [item.id, ...item.photoIds]);
  return new Set(ids).size === ids.length;
}
