import { Trans, useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { PaymentMethod } from '@shoe-repair/domain/payment';
import { useState } from 'react';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { CheckRow } from '../../ui/check-row';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { PaymentMethodPicker } from '../payments/payment-method-picker';

interface CancelReceiptFormProps {
  receipt: Receipt;
  pending: boolean;
  /** `refundMethod` is `null` when nothing was paid or the business keeps the deposit. */
  onSubmit: (refundMethod: PaymentMethod | null) => void;
  onClose: () => void;
}

export function CancelReceiptForm({ receipt, pending, onSubmit, onClose }: CancelReceiptFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const hasDeposit = receipt.paidAmount > 0;
  const depositMethod = receipt.payments.find(({ voidedAt }) => voidedAt === null)?.method;
  const [isRefunded, setIsRefunded] = useState(hasDeposit);
  const [refundMethod, setRefundMethod] = useState(depositMethod ?? 'cash');
  const paidAmount = format.formatAmount(receipt.paidAmount);

  return (
    <>
      <Text color="textMuted">
        <Trans>It keeps its number and nothing more is owed. This cannot be undone.</Trans>
      </Text>
      {hasDeposit && (
        <RowGroup inset>
          <CheckRow
            role="radio"
            title={t({ message: 'Refund', context: 'verb' })}
            subtitle={t`The customer gets ${paidAmount} back.`}
            checked={isRefunded}
            onPress={() => setIsRefunded(true)}
          />
          <CheckRow
            role="radio"
            title={t`Keep deposit`}
            subtitle={t`The shop keeps ${paidAmount}.`}
            checked={!isRefunded}
            onPress={() => setIsRefunded(false)}
          />
        </RowGroup>
      )}
      {isRefunded && <PaymentMethodPicker value={refundMethod} onChange={setRefundMethod} />}
      <SaveButton
        variant="danger"
        label={isRefunded ? t`Refund ${paidAmount} and cancel` : t`Cancel receipt`}
        pending={pending}
        onPress={() => onSubmit(isRefunded ? refundMethod : null)}
      />
      <Button variant="secondary" label={t`Keep receipt`} onPress={onClose} />
    </>
  );
}
