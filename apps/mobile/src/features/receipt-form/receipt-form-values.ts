import { customerContactSchema } from '@shoe-repair/contract/customers';
import { calendarDateSchema, idSchema } from '@shoe-repair/contract/field-schemas';
import { receiptLinkSchema } from '@shoe-repair/contract/receipt';
import { photoAnnotationSchema } from '@shoe-repair/contract/photo-annotation';
import { PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { z } from 'zod';

export const savedCustomerValuesSchema = customerContactSchema.extend({
  mode: z.literal('saved'),
  receiptCount: z.int().optional(),
});

export const serviceValuesSchema = z.object({
  serviceId: idSchema,
  name: z.string(),
  price: z.string(),
});

export const itemValuesSchema = z.object({
  id: idSchema,
  services: z.array(serviceValuesSchema),
  description: z.string(),
  /** `null` while the price is the sum of the service prices. */
  price: z.string().nullable(),
  photoIds: z.array(idSchema),
  /** Keyed by photo id. A photo that has never had annotations needs no entry. */
  photoAnnotations: z.record(idSchema, z.array(photoAnnotationSchema)),
});
export type ItemValues = z.output<typeof itemValuesSchema>;

export const paymentValuesSchema = z.object({
  id: idSchema,
  amount: z.string(),
  /** While `true`, the total is paid, whatever it becomes. */
  isInFull: z.boolean(),
  method: z.enum(PAYMENT_METHODS),
});

/** The form as typed, valid or not. `createReceiptFormSchema` adds the input rules. */
export const receiptFormValuesSchema = z.object({
  id: idSchema,
  customer: z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('search'), query: z.string() }),
    z.object({ mode: z.literal('new'), name: z.string(), phone: z.string().nullable() }),
    savedCustomerValuesSchema,
  ]),
  orderDate: calendarDateSchema,
  pickupDate: calendarDateSchema,
  notes: z.string(),
  items: z.array(itemValuesSchema),
  payment: paymentValuesSchema,
  /** Set when the form creates a rework of that receipt. */
  originalReceipt: receiptLinkSchema.optional(),
});
export type ReceiptFormValues = z.output<typeof receiptFormValuesSchema>;
export type CustomerValues = ReceiptFormValues['customer'];
