import { t } from '@lingui/core/macro';
import { paymentInputSchema } from '@shoe-repair/contract/payments';
import { canGiveChange, splitCashTender } from '@shoe-repair/domain/payment';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createAmountTextSchema } from '../../forms/amount-text-schema';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useFormat, type Format } from '../../i18n/use-format';

/** What the customer gives, split into the `amount` to record and the `change`. */
export type Tender = z.output<ReturnType<typeof createTenderSchema>>;
export type TenderForm = ReturnType<typeof useTenderForm>;

/** Starts as `balance` in cash. `tender` is the parsed input, or `undefined` while it is invalid. */
export function useTenderForm(balance: number) {
  const format = useFormat();
  const schema = createTenderSchema(balance, format);
  const form = useSchemaForm(schema, {
    method: 'cash',
    tenderedAmount: format.formatAmountInput(balance),
  });
  const tender = schema.safeParse(useWatch({ control: form.control })).data;
  return { form, tender };
}

function createTenderSchema(balance: number, format: Format) {
  const maxAmount = format.formatAmount(balance);
  return z
    .object({
      method: paymentInputSchema.shape.method,
      tenderedAmount: createAmountTextSchema(format).pipe(
        z.number().positive({ error: t`Enter an amount above zero.` }),
      ),
    })
    .refine(({ method, tenderedAmount }) => canGiveChange(method) || tenderedAmount <= balance, {
      path: ['tenderedAmount'],
      error: t`Only ${maxAmount} is still owed.`,
    })
    .transform(({ method, tenderedAmount }) => {
      const { amount, change } = splitCashTender(tenderedAmount, balance);
      return { method, amount, change, remainingBalance: balance - amount };
    });
}
