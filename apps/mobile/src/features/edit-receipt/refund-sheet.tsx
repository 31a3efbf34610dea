import { useLingui } from '@lingui/react/macro';
import type { PaymentMethod } from '@shoe-repair/domain/payment';
import { calculateRefundDue } from '@shoe-repair/domain/receipt-totals';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { useFormat } from '../../i18n/use-format';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { PaymentMethodPicker } from '../payments/payment-method-picker';
import type { Refund } from './use-edit-receipt';

interface RefundSheetProps {
  paidAmount: number;
  total: number;
  /** Called after dismissal, so that leaving the screen does not overlap the native modal. */
  onConfirmed: (refund: Refund) => void;
  onDismissed: () => void;
}

/** Opens on mount. */
export function RefundSheet({ paidAmount, total, onConfirmed, onDismissed }: RefundSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  const amount = calculateRefundDue(paidAmount, total);
  const refund = format.formatAmount(amount);
  const paid = format.formatAmount(paidAmount);
  const newTotal = format.formatAmount(total);

  function reportOutcome() {
    if (status === 'confirmed') {
      onConfirmed({ amount, method });
    }
    onDismissed();
  }

  return (
    <ConfirmSheet
      visible={status === 'open'}
      title={t`Refund ${refund}`}
      message={t`The customer has paid ${paid}, and the new total is ${newTotal}. How do you give the difference back?`}
      confirmLabel={t`Refund and save`}
      disabled={isOffline}
      onConfirm={() => setStatus('confirmed')}
      onClose={() => setStatus('cancelled')}
      onDismissed={reportOutcome}
    >
      <PaymentMethodPicker value={method} onChange={setMethod} />
    </ConfirmSheet>
  );
}
