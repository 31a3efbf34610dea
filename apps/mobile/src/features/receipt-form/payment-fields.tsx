import { useLingui } from '@lingui/react/macro';
import { use } from 'react';
import { useController } from 'react-hook-form';
import { AmountField } from '../../forms/amount-field';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { FormScrollContext } from '../../ui/form-scroll-context';
import { PaymentMethodPicker } from '../payments/payment-method-picker';
import { useFormTotal } from './use-form-total';
import { useReceiptFormContext } from './use-receipt-form';

/** The optional payment at intake. */
export function PaymentFields() {
  const { control } = useReceiptFormContext();
  const { value, onChange } = useController({ control, name: 'payment.method' }).field;
  return (
    <>
      <PaymentAmountField />
      <PaymentMethodPicker value={value} onChange={onChange} />
    </>
  );
}

function PaymentAmountField() {
  const { t } = useLingui();
  const format = useFormat();
  const total = useFormTotal();
  const scrollViewRef = use(FormScrollContext);
  const { control } = useReceiptFormContext();
  const {
    field: { ref, value: amountText, onChange: setAmountText },
    fieldState,
  } = useController({ control, name: 'payment.amount' });
  const {
    field: { value: isInFull, onChange: setIsInFull },
  } = useController({ control, name: 'payment.isInFull' });

  /** The payment method is the last field, and the footer may hide it. */
  function revealPaymentMethod(options: { animated: boolean }) {
    scrollViewRef.current?.scrollToEnd(options);
  }

  function changeAmount(text: string) {
    setIsInFull(false);
    setAmountText(text);
    // A text input scrolls its caret into view on each edit, which cancels an animated scroll.
    revealPaymentMethod({ animated: false });
  }

  function toggleInFull() {
    setIsInFull(!isInFull);
    setAmountText('');
    revealPaymentMethod({ animated: true });
  }

  return (
    <AmountField
      ref={ref}
      label={t`Paid now`}
      placeholder="0"
      value={isInFull ? format.formatAmountInput(total) : amountText}
      error={fieldState.error?.message}
      onChangeText={changeAmount}
      accessory={
        <Chip
          role="checkbox"
          label={t({ message: 'In full', comment: 'The customer pays the whole total now' })}
          selected={isInFull}
          onPress={toggleInFull}
        />
      }
    />
  );
}
