import { t } from '@lingui/core/macro';
import { MAX_AMOUNT } from '@shoe-repair/domain/limits';
import { z } from 'zod';
import type { Format } from '../i18n/use-format';

const EXAMPLE_AMOUNT = 125_050;

/** Parses typed text to minor units. Zero is valid; blank text is not. */
export function createAmountTextSchema(format: Format) {
  return z.string().transform((text, context) => {
    const amount = format.parseAmount(text);
    if (amount === null || amount > MAX_AMOUNT) {
      context.addIssue(getAmountErrorMessage(text, format));
      return z.NEVER;
    }
    return amount;
  });
}

/** Like `createAmountTextSchema`, but reads blank text as `null`. */
export function createOptionalAmountTextSchema(format: Format) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : text))
    .pipe(createAmountTextSchema(format).nullable());
}

/** Like `createAmountTextSchema`, but reads blank text as 0. */
export function createAmountOrZeroSchema(format: Format) {
  return createOptionalAmountTextSchema(format).transform((amount) => amount ?? 0);
}

function getAmountErrorMessage(text: string, format: Format): string {
  if (text.trim() === '') {
    return t`Enter an amount.`;
  }
  if (format.parseAmount(text) !== null) {
    const maxAmount = format.formatShortAmount(MAX_AMOUNT);
    return t`The amount can be at most ${maxAmount}.`;
  }
  if (/^\s*[-−]/.test(text)) {
    return t`The amount cannot be negative.`;
  }
  const example = format.formatAmountInput(EXAMPLE_AMOUNT);
  return format.parseAmount(text.replace(/[.,٫٬\s]/g, '')) === null
    ? t`Use digits only, like ${example}.`
    : t`Check the separators and decimal places. Write the amount like ${example}.`;
}
