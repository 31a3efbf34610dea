import { useLingui } from '@lingui/react/macro';
import { voidPaymentsEndpoint } from '@shoe-repair/contract/payments';
import type { Payment, Receipt } from '@shoe-repair/contract/receipt';
import { canVoidPayment } from '@shoe-repair/domain/permissions';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { FormSheet } from '../../forms/form-sheet';
import { useMembership } from '../../session/membership-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { showSuccessToast } from '../../ui/toast';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';
import { VoidPaymentForm, type PaymentVoid } from './void-payment-form';

interface VoidPaymentSheetProps {
  /** `null` while the sheet is closed. */
  target: { receipt: Receipt; payment: Payment } | null;
  onClose: () => void;
}

export function VoidPaymentSheet({ target, onClose }: VoidPaymentSheetProps) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  const { getCurrentTime } = useDependencies();
  const { member, business } = useMembership();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const voidPayments = useReceiptMutation<PaymentVoid & { receipt: Receipt }>({
    sendRequest: ({ receipt, paymentIds, reason }, eventId) =>
      callEndpoint(voidPaymentsEndpoint, { receiptId: receipt.id, eventId, paymentIds, reason }),
    onSaved: () => showSuccessToast(t`Voided. The balance is up to date.`),
    onReceiptChanged: onClose,
  });

  function isPermitted(payment: Payment): boolean {
    const clock = { currentTime: getCurrentTime(), timeZone: business.timeZone };
    return canVoidPayment(member, payment, clock);
  }

  const title = target?.payment.kind === 'refund' ? t`Void this refund?` : t`Void this payment?`;
  return (
    <FormSheet
      hasUnsavedInput={hasUnsavedInput}
      visible={target !== null}
      title={title}
      onClose={onClose}
    >
      {target && isPermitted(target.payment) ? (
        <VoidPaymentForm
          receipt={target.receipt}
          payment={target.payment}
          isPermitted={isPermitted}
          onDirtyChange={setHasUnsavedInput}
          pending={voidPayments.isPending}
          onSubmit={(paymentVoid) =>
            voidPayments.mutate({ receipt: target.receipt, ...paymentVoid })
          }
        />
      ) : (
        <>
          <Banner
            icon={Lock}
            message={t`You can void only your own payments, on the day you took them. Ask the owner to void this one.`}
          />
          <Button variant="secondary" label={t`OK`} onPress={onClose} />
        </>
      )}
    </FormSheet>
  );
}
