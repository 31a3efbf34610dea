import type { ComponentProps } from 'react';
import { useFormat } from '../i18n/use-format';
import { AmountInput } from '../ui/amount-input';

export type CurrencyInputProps = Omit<ComponentProps<typeof AmountInput>, 'prefix' | 'suffix'>;

/** An `AmountInput` with the business's currency symbol on the side that the locale writes it. */
export function CurrencyInput(inputProps: CurrencyInputProps) {
  const format = useFormat();
  const symbol = format.getCurrencySymbol();
  const isSymbolLast = /^\p{Cf}*0/u.test(format.formatShortAmount(0));
  const affix = isSymbolLast ? { suffix: symbol } : { prefix: symbol };
  return <AmountInput {...inputProps} {...affix} />;
}
