import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { canEditReceipt } from '@shoe-repair/domain/receipt-status';
import { calculateRefundDue } from '@shoe-repair/domain/receipt-totals';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { SaveButton } from '../../forms/save-button';
import { Footer } from '../../ui/footer';
import { showSuccessToast } from '../../ui/toast';
import { FooterAmountRow } from '../receipt-form/footer-amount-row';
import type { ReceiptFormOutput } from '../receipt-form/receipt-form-schema';
import { useFormDiscardConfirmation } from '../receipt-form/use-form-discard-confirmation';
import { useFormTotal } from '../receipt-form/use-form-total';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';
import { EditNotice } from './edit-notice';
import { RefundSheet } from './refund-sheet';
import { useArePricesAllowed } from './use-are-prices-allowed';
import { useEditReceipt, type Refund } from './use-edit-receipt';

interface EditReceiptFooterProps {
  /** The version that the form's changes are based on. */
  receipt: Receipt;
  onConflict: (latestReceipt: Receipt) => void;
}

export function EditReceiptFooter({ receipt, onConflict }: EditReceiptFooterProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { handleSubmit } = useReceiptFormContext();
  const { discardSheet, allowRemoval } = useFormDiscardConfirmation();
  const editReceipt = useEditReceipt(receipt);
  const [inputAwaitingRefund, setInputAwaitingRefund] = useState<ReceiptFormOutput | null>(null);
  const total = useFormTotal();
  const arePricesAllowed = useArePricesAllowed(receipt.items);
  const refundDue = calculateRefundDue(receipt.paidAmount, total);

  function handleResult(result: { receipt: Receipt; isConflict: boolean }) {
    if (result.isConflict) {
      onConflict(result.receipt);
      return;
    }
    showSuccessToast(t`Changes saved`);
    allowRemoval();
    router.back();
  }

  function saveEdit(input: ReceiptFormOutput, refund?: Refund) {
    editReceipt.mutate({ input, refund }, { onSuccess: handleResult });
  }

  return (
    <>
      <Footer>
        <EditNotice
          receipt={receipt}
          arePricesAllowed={arePricesAllowed}
          isMerged={editReceipt.data?.isConflict}
        />
        <FooterAmountRow label={t`Total`} amount={total} />
        {refundDue > 0 && <FooterAmountRow label={t`Refund due`} amount={refundDue} />}
        <SaveButton
          label={t`Save changes`}
          pending={editReceipt.isPending}
          disabled={!canEditReceipt(receipt.status) || !arePricesAllowed}
          onPress={handleSubmit((input) =>
            refundDue > 0 ? setInputAwaitingRefund(input) : saveEdit(input),
          )}
        />
      </Footer>
      {inputAwaitingRefund && (
        <RefundSheet
          paidAmount={receipt.paidAmount}
          total={total}
          onConfirmed={(refund) => saveEdit(inputAwaitingRefund, refund)}
          onDismissed={() => setInputAwaitingRefund(null)}
        />
      )}
      {discardSheet}
    </>
  );
}
