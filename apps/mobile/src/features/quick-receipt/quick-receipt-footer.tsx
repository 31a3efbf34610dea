import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApi } from '../../api/use-api';
import { SaveButton } from '../../forms/save-button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { BalanceRow } from '../receipt-form/balance-row';
import { useReceiptSubmission } from '../receipt-form/submission/use-receipt-submission';
import { useFormDiscardConfirmation } from '../receipt-form/use-form-discard-confirmation';
import type { QuickReceiptFlow } from './use-quick-receipt-flow';

export function QuickReceiptFooter({ flow }: { flow: QuickReceiptFlow }) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  const [isLastReceipt, setIsLastReceipt] = useState(true);
  const { discardSheet, allowRemoval } = useFormDiscardConfirmation({
    hasUnsavedDefaults: flow.isRestored,
  });
  const { submitForm, isPending, conflictSheet } = useReceiptSubmission((input) =>
    callEndpoint(createReceiptEndpoint, input),
  );

  function saveAndStartNextReceipt() {
    setIsLastReceipt(false);
    return submitForm(flow.startNextReceipt);
  }

  function saveLastReceipt() {
    setIsLastReceipt(true);
    return submitForm((receipt: Receipt) => {
      allowRemoval();
      flow.finishBatch(receipt);
    });
  }

  return (
    <>
      <Footer>
        <BalanceRow />
        <ButtonRow>
          <SaveButton
            label={t`Save and next pair`}
            variant="secondary"
            pending={isPending && !isLastReceipt}
            disabled={isPending && isLastReceipt}
            onPress={saveAndStartNextReceipt}
          />
          <SaveButton
            label={t`Save`}
            pending={isPending && isLastReceipt}
            disabled={isPending && !isLastReceipt}
            onPress={saveLastReceipt}
            style={styles.saveButton}
          />
        </ButtonRow>
      </Footer>
      {conflictSheet}
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 10 },
});
