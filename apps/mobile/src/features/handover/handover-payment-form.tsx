import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { BalanceDisplay } from '../payments/balance-display';
import { TenderFields } from '../payments/tender-fields';
import { useTenderForm, type Tender } from '../payments/use-tender-form';
import { UnpaidConfirmation } from './unpaid-confirmation';
import type { Handover } from './use-hand-over-receipt';

interface HandoverPaymentFormProps {
  balance: number;
  pending: boolean;
  disabled: boolean;
  onSubmit: (handover: Handover) => void;
}

export function HandoverPaymentForm({
  balance,
  pending,
  disabled,
  onSubmit,
}: HandoverPaymentFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { form, tender } = useTenderForm(balance);
  const [unconfirmedHandover, setUnconfirmedHandover] = useState<Handover | null>(null);

  function submitTender(validTender: Tender) {
    const handover = { tender: validTender, unpaidBalance: validTender.remainingBalance };
    if (handover.unpaidBalance > 0) {
      setUnconfirmedHandover(handover);
    } else {
      onSubmit(handover);
    }
  }

  if (unconfirmedHandover) {
    return (
      <UnpaidConfirmation
        handover={unconfirmedHandover}
        pending={pending}
        disabled={disabled}
        onConfirm={() => onSubmit(unconfirmedHandover)}
        onBack={() => setUnconfirmedHandover(null)}
      />
    );
  }

  const amount = tender && format.formatAmount(tender.amount);
  return (
    <>
      <BalanceDisplay balance={balance} />
      <TenderFields form={form} tender={tender} />
      <SaveButton
        label={amount ? t`Take ${amount} and hand over` : t`Take payment and hand over`}
        pending={pending}
        disabled={disabled}
        onPress={form.handleSubmit(submitTender)}
      />
      <SaveButton
        label={t`Hand over unpaid`}
        variant="secondary"
        disabled={disabled || pending}
        onPress={() => setUnconfirmedHandover({ tender: null, unpaidBalance: balance })}
      />
    </>
  );
}
