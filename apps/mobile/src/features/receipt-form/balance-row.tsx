import { useLingui } from '@lingui/react/macro';
import { canGiveChange, splitCashTender } from '@shoe-repair/domain/payment';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { FooterAmountRow } from './footer-amount-row';
import { useFormTotal } from './use-form-total';
import { useReceiptFormContext } from './use-receipt-form';

/** The balance after the form's payment, or the change when cash exceeds the total. */
export function BalanceRow() {
  const { t } = useLingui();
  const format = useFormat();
  const total = useFormTotal();
  const { control } = useReceiptFormContext();
  const payment = useWatch({ control, name: 'payment' });
  const tenderedAmount = payment.isInFull ? total : (format.parseAmount(payment.amount) ?? 0);
  const { amount, change } = splitCashTender(tenderedAmount, total);

  if (change > 0 && canGiveChange(payment.method)) {
    return <FooterAmountRow label={t`Change to give`} amount={change} />;
  }
  return <FooterAmountRow label={t`Owed at pickup`} amount={total - amount} />;
}
