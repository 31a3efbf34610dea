import { t } from '@lingui/core/macro';
import type { CustomerInput } from '@shoe-repair/contract/customers';
import { descriptionSchema, notesSchema } from '@shoe-repair/contract/field-schemas';
import {
  MAX_AMOUNT,
  MAX_ANNOTATIONS_PER_PHOTO,
  MAX_PHOTOS_PER_ITEM,
} from '@shoe-repair/domain/limits';
import { canGiveChange, splitCashTender } from '@shoe-repair/domain/payment';
import type { CountryCode } from '@shoe-repair/domain/phone-number';
import { isItemIdentified, isPickupDateValid } from '@shoe-repair/domain/receipt-rules';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import { z } from 'zod';
import {
  createAmountOrZeroSchema,
  createOptionalAmountTextSchema,
} from '../../forms/amount-text-schema';
import { createContactSchema } from '../../forms/contact-schema';
import type { Format } from '../../i18n/use-format';
import {
  itemValuesSchema,
  paymentValuesSchema,
  receiptFormValuesSchema,
  savedCustomerValuesSchema,
  serviceValuesSchema,
} from './receipt-form-values';

/** A valid form, in the shape that the API takes. */
export type ReceiptFormOutput = z.output<ReturnType<typeof createReceiptFormSchema>>;

type FormContent = z.output<ReturnType<typeof createFormContentSchema>>;

/** Parses every field but the payment, without requiring a complete receipt. */
export function createFormContentSchema(format: Format, countryCode: CountryCode) {
  const itemSchema = itemValuesSchema.extend({
    services: z.array(serviceValuesSchema.extend({ price: createAmountOrZeroSchema(format) })),
    description: descriptionSchema,
    price: createOptionalAmountTextSchema(format).nullable(),
  });
  return receiptFormValuesSchema.omit({ payment: true }).extend({
    customer: createCustomerSchema(countryCode),
    notes: notesSchema,
    items: z.array(itemSchema),
  });
}

/** The schema of the quick, step and edit forms. */
export function createReceiptFormSchema(format: Format, countryCode: CountryCode) {
  return (
    createFormContentSchema(format, countryCode)
      .extend({ payment: paymentValuesSchema.extend({ amount: createAmountOrZeroSchema(format) }) })
      // `when` reports these together with the field errors; they read no parsed amount.
      .superRefine(checkCompleteness, { when: () => true })
      .transform(({ payment: { id, method, amount, isInFull }, ...content }, context) => {
        const total = calculateTotal(content.items);
        const tender = splitCashTender(isInFull ? total : amount, total);
        if (total > MAX_AMOUNT) {
          const maxAmount = format.formatShortAmount(MAX_AMOUNT);
          const path = ['items', content.items.length - 1, 'price'];
          addIssue(context, path, t`The total can be at most ${maxAmount}.`);
        }
        if (tender.change > 0 && !canGiveChange(method)) {
          addIssue(context, ['payment', 'amount'], t`That is more than the total.`);
        }
        const payment = tender.amount > 0 ? { id, method, amount: tender.amount } : null;
        return { ...content, payment };
      })
  );
}

function createCustomerSchema(countryCode: CountryCode) {
  return z
    .discriminatedUnion('mode', [
      z.object({ mode: z.literal('search'), query: z.string() }),
      createContactSchema(countryCode).extend({ mode: z.literal('new') }),
      savedCustomerValuesSchema,
    ])
    .transform((customer, context): CustomerInput => {
      switch (customer.mode) {
        case 'search':
          addIssue(context, ['query'], t`Find a customer by name or phone, or add a new one.`);
          return z.NEVER;
        case 'new':
          return { name: customer.name, phone: customer.phone };
        case 'saved':
          return { id: customer.id };
      }
    });
}

function checkCompleteness(content: FormContent, context: z.RefinementCtx): void {
  if (!isPickupDateValid(content)) {
    addIssue(context, ['pickupDate'], t`The pickup date cannot be before the order date.`);
  }
  for (const [itemIndex, item] of content.items.entries()) {
    const { services, description, photoIds, photoAnnotations } = item;
    // The photo field enforces both limits, but a merge with another device can exceed them.
    if (photoIds.length > MAX_PHOTOS_PER_ITEM) {
      addIssue(context, ['items', itemIndex, 'photoIds'], t`Too many photos. Remove some.`);
    }
    if (photoIds.some((id) => (photoAnnotations[id] ?? []).length > MAX_ANNOTATIONS_PER_PHOTO)) {
      const message = t`A photo has too many marks. Remove some.`;
      addIssue(context, ['items', itemIndex, 'photoIds'], message);
    }
    if (!isItemIdentified({ services, description })) {
      addIssue(context, ['items', itemIndex, 'services'], t`Choose at least one service.`);
      addIssue(
        context,
        ['items', itemIndex, 'description'],
        t`An item without a service needs a description.`,
      );
    }
  }
}

function addIssue(context: z.RefinementCtx, path: PropertyKey[], message: string): void {
  context.addIssue({ code: 'custom', path, message });
}
