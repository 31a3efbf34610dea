import { ITEM_STATUSES } from '@shoe-repair/domain/item-status';
import { PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { z } from 'zod';
import { amountSchema, idSchema, timestampSchema } from './field-schemas.ts';

export const messageKindSchema = z.enum(['receipt', 'ready', 'reminder']);
export const messageChannelSchema = z.enum(['shareSheet', 'whatsApp', 'sms']);

export const EDITABLE_FIELDS = ['orderDate', 'pickupDate', 'notes', 'items'] as const;

const paymentFields = { amount: amountSchema, method: z.enum(PAYMENT_METHODS) };

/** Stored as JSON. It holds no free text, so that an event never contains personal data. */
const receiptChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('created') }),
  z.object({
    type: z.literal('edited'),
    fields: z.array(z.enum(EDITABLE_FIELDS)),
    previousTotal: amountSchema,
    total: amountSchema,
  }),
  z.object({ type: z.literal('markedReady') }),
  z.object({ type: z.literal('reopened') }),
  z.object({ type: z.literal('handedOver') }),
  z.object({ type: z.literal('cancelled') }),
  z.object({
    type: z.literal('itemStatusChanged'),
    status: z.enum(ITEM_STATUSES),
    /** One-based positions on the receipt at the time of the change. */
    itemNumbers: z.array(z.int()),
  }),
  z.object({ type: z.literal('rackLocationChanged') }),
  z.object({ type: z.literal('paymentAdded'), ...paymentFields }),
  z.object({ type: z.literal('refundAdded'), ...paymentFields }),
  z.object({ type: z.literal('paymentVoided'), ...paymentFields }),
  z.object({ type: z.literal('refundVoided'), ...paymentFields }),
  z.object({ type: z.literal('customerCorrected') }),
  z.object({ type: z.literal('customerErased') }),
  z.object({ type: z.literal('customerReassigned') }),
  z.object({ type: z.literal('photosAdded'), photoCount: z.int() }),
  z.object({ type: z.literal('photoRemoved') }),
  z.object({
    type: z.literal('photosAnnotated'),
    addedCount: z.int(),
    changedCount: z.int(),
    removedCount: z.int(),
  }),
  z.object({
    type: z.literal('messageOpened'),
    kind: messageKindSchema,
    channel: messageChannelSchema,
  }),
]);
export type ReceiptChange = z.output<typeof receiptChangeSchema>;

export const receiptEventSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  /** `null` after the member deleted their account. */
  memberName: z.string().nullable(),
  change: receiptChangeSchema,
});
export type ReceiptEvent = z.output<typeof receiptEventSchema>;
