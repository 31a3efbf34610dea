import { ITEM_STATUSES } from '@shoe-repair/domain/item-status';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { RECEIPT_STATUSES } from '@shoe-repair/domain/receipt-status';
import { z } from 'zod';
import { customerContactSchema } from './customers.ts';
import { amountSchema, calendarDateSchema, idSchema, timestampSchema } from './field-schemas.ts';
import { photoAnnotationSchema } from './photo-annotation.ts';
import { messageChannelSchema, receiptEventSchema } from './receipt-event.ts';

const photoSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  /** `false` while the photo is only declared; `width` and `height` are then `null`. */
  isUploaded: z.boolean(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  annotations: z.array(photoAnnotationSchema),
});
export type Photo = z.output<typeof photoSchema>;

/** A service's name and price as they were at intake. */
const itemServiceSchema = z.object({ serviceId: idSchema, name: z.string(), price: amountSchema });
export type ItemService = z.output<typeof itemServiceSchema>;

export const itemSchema = z.object({
  id: idSchema,
  status: z.enum(ITEM_STATUSES),
  description: z.string().nullable(),
  services: z.array(itemServiceSchema),
  price: amountSchema,
  isPriceOverridden: z.boolean(),
  photos: z.array(photoSchema),
});
export type Item = z.output<typeof itemSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  kind: z.enum(PAYMENT_KINDS),
  amount: amountSchema,
  method: z.enum(PAYMENT_METHODS),
  paidAt: timestampSchema,
  memberId: idSchema,
  /** `null` after the member deleted their account. */
  memberName: z.string().nullable(),
  voidedAt: timestampSchema.nullable(),
  voidReason: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

/** A list row: the receipt without its payments, events and rework links. */
export const receiptSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  status: z.enum(RECEIPT_STATUSES),
  version: z.int(),
  /** An erased customer has a placeholder name in the business language. */
  customer: customerContactSchema.extend({ isErased: z.boolean() }),
  orderDate: calendarDateSchema,
  pickupDate: calendarDateSchema,
  notes: z.string().nullable(),
  items: z.array(itemSchema),
  total: amountSchema,
  paidAmount: amountSchema,
  balance: amountSchema,
  createdBy: idSchema,
  readyAt: timestampSchema.nullable(),
  handedOverAt: timestampSchema.nullable(),
  /** Where the ready items are stored. It is cleared once no item awaits pickup. */
  rackLocation: z.string().nullable(),
  lastMessage: z.object({ openedAt: timestampSchema, channel: messageChannelSchema }).nullable(),
});
export type ReceiptSummary = z.output<typeof receiptSummarySchema>;

export const receiptLinkSchema = receiptSummarySchema.pick({ id: true, number: true });

export const receiptSchema = receiptSummarySchema.extend({
  /** Oldest first. */
  payments: z.array(paymentSchema),
  /** Newest first. */
  events: z.array(receiptEventSchema),
  /** The receipt that this one is a rework of. */
  originalReceipt: receiptLinkSchema.nullable(),
  /** The receipts whose `originalReceipt` is this one, oldest first. */
  reworkReceipts: z.array(receiptLinkSchema),
});
export type Receipt = z.output<typeof receiptSchema>;
