import { useLingui } from '@lingui/react/macro';
import type { Payment } from '@shoe-repair/contract/receipt';
import { getSignedAmount } from '@shoe-repair/domain/payment';
import { useFormat } from '../../i18n/use-format';
import { CheckRow } from '../../ui/check-row';
import { Field } from '../../ui/field';
import { RowGroup } from '../../ui/row-group';
import { useFormatAttribution } from '../receipts/use-format-attribution';
import { getPaymentTitle } from './get-payment-title';

interface RelatedPaymentsFieldProps {
  payments: readonly Payment[];
  isPermitted: (payment: Payment) => boolean;
  /** The ids of all payments to void. */
  value: readonly string[];
  onChange: (paymentIds: string[]) => void;
  error?: string;
}

/** Selects the payments and refunds to void together with one that cannot be voided alone. */
export function RelatedPaymentsField({
  payments,
  isPermitted,
  value,
  onChange,
  error,
}: RelatedPaymentsFieldProps) {
  const { t } = useLingui();
  const format = useFormat();
  const formatAttribution = useFormatAttribution();

  function togglePayment(paymentId: string) {
    onChange(
      value.includes(paymentId) ? value.filter((id) => id !== paymentId) : [...value, paymentId],
    );
  }

  return (
    <Field
      label={t`Void together with`}
      hint={t`A payment and its refund can only be voided together.`}
      error={error}
    >
      <RowGroup inset>
        {payments.map((payment) => (
          <CheckRow
            key={payment.id}
            title={getPaymentTitle(payment)}
            subtitle={
              isPermitted(payment)
                ? formatAttribution(payment.memberName, payment.paidAt)
                : t`Ask the owner to void this one.`
            }
            value={format.formatAmount(getSignedAmount(payment))}
            checked={value.includes(payment.id)}
            disabled={!isPermitted(payment)}
            onPress={() => togglePayment(payment.id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
