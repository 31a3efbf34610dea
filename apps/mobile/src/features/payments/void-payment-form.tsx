import { Trans, useLingui } from '@lingui/react/macro';
import { voidPaymentsEndpoint } from '@shoe-repair/contract/payments';
import type { Payment, Receipt } from '@shoe-repair/contract/receipt';
import { getSignedAmount, isVoidValid } from '@shoe-repair/domain/payment';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { useFormatAttribution } from '../receipts/use-format-attribution';
import { getPaymentTitle } from './get-payment-title';
import { RelatedPaymentsField } from './related-payments-field';

export interface PaymentVoid {
  paymentIds: string[];
  reason: string;
}

interface VoidPaymentFormProps {
  receipt: Receipt;
  payment: Payment;
  isPermitted: (payment: Payment) => boolean;
  pending: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (paymentVoid: PaymentVoid) => void;
}

export function VoidPaymentForm({
  receipt,
  payment,
  isPermitted,
  pending,
  onDirtyChange,
  onSubmit,
}: VoidPaymentFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const formatAttribution = useFormatAttribution();
  const schema = voidPaymentsEndpoint.input.pick({ paymentIds: true, reason: true }).refine(
    ({ paymentIds }) =>
      isVoidValid(
        receipt,
        receipt.payments.filter(({ id }) => paymentIds.includes(id)),
      ),
    { path: ['paymentIds'], error: t`Select what to void together with it.` },
  );
  const form = useSchemaForm(schema, { paymentIds: [payment.id], reason: '' });
  const paymentIds = useController({ control: form.control, name: 'paymentIds' });
  const commonReasons = [t`Wrong amount`, t`Wrong method`, t`Entered twice`];

  const { isDirty } = form.formState;
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return (
    <>
      <Text color="textMuted">
        <Trans>It stays on the receipt, struck through, and no longer counts.</Trans>
      </Text>
      <RowGroup inset>
        <ListRow
          title={getPaymentTitle(payment)}
          subtitle={formatAttribution(payment.memberName, payment.paidAt)}
          value={format.formatAmount(getSignedAmount(payment))}
        />
      </RowGroup>
      {!isVoidValid(receipt, [payment]) && (
        <RelatedPaymentsField
          payments={receipt.payments.filter(({ id, voidedAt }) => id !== payment.id && !voidedAt)}
          isPermitted={isPermitted}
          value={paymentIds.field.value}
          onChange={paymentIds.field.onChange}
          error={paymentIds.fieldState.error?.message}
        />
      )}
      <FormTextField control={form.control} name="reason" label={t`Reason`} enterKeyHint="done" />
      <ChipRow wrap>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <SaveButton
        variant="danger"
        label={payment.kind === 'refund' ? t`Void refund` : t`Void payment`}
        pending={pending}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );
}
