import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { useState } from 'react';
import { SaveButton } from '../../../forms/save-button';
import { useHasPermission } from '../../../session/membership-context';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import type { ReceiptFormOutput } from '../receipt-form-schema';
import { SavedReceiptCard } from './saved-receipt-card';
import { useUpdateSavedReceipt } from './use-update-saved-receipt';

interface AlreadySavedSheetProps {
  receipt: Receipt;
  /** The form's newer input, which has the id of `receipt`. */
  input: ReceiptFormOutput;
  onUpdated: (receipt: Receipt) => void;
  onSaveSeparately: () => void;
  onCancel: () => void;
}

/** Opens on mount. Exactly one of the callbacks runs, after the sheet has been dismissed. */
export function AlreadySavedSheet({
  receipt,
  input,
  onUpdated,
  onSaveSeparately,
  onCancel,
}: AlreadySavedSheetProps) {
  const { t } = useLingui();
  const canEditReceipts = useHasPermission('editReceipts');
  const updateReceipt = useUpdateSavedReceipt();
  const [outcome, setOutcome] = useState<{ callback: () => void } | null>(null);
  const receiptNumber = receipt.number;

  function closeWithReceipt(finalReceipt: Receipt) {
    setOutcome({ callback: () => onUpdated(finalReceipt) });
  }

  return (
    <Sheet
      visible={outcome === null}
      title={t`This receipt was already saved`}
      onClose={() => setOutcome({ callback: onCancel })}
      onDismissed={outcome?.callback}
      footer={
        <>
          <SaveButton
            label={t`Update receipt ${receiptNumber}`}
            pending={updateReceipt.isPending}
            onPress={() => updateReceipt.mutate(input, { onSuccess: closeWithReceipt })}
          />
          <SaveButton
            label={t`Save as a separate receipt`}
            variant="secondary"
            disabled={updateReceipt.isPending}
            onPress={() => setOutcome({ callback: onSaveSeparately })}
          />
          <Button
            label={t`Keep it as saved`}
            variant="ghost"
            disabled={updateReceipt.isPending}
            onPress={() => closeWithReceipt(receipt)}
          />
        </>
      }
    >
      <SavedReceiptCard receipt={receipt} />
      <Text variant="small" color="textMuted">
        {canEditReceipts
          ? t`It does not have your latest changes yet. Updating adds them, but keeps the customer and any payment shown here.`
          : t`It does not have your latest changes yet. Updating adds your new photos, and your payment if none was saved. Other changes need permission to edit receipts.`}
      </Text>
    </Sheet>
  );
}
