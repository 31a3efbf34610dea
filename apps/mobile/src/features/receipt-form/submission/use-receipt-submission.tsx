import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { useMutation } from '@tanstack/react-query';
import type { SubmitErrorHandler } from 'react-hook-form';
import { useApi } from '../../../api/use-api';
import { useDependencies } from '../../../app-dependencies';
import type { ReceiptFormOutput } from '../receipt-form-schema';
import type { ReceiptFormValues } from '../receipt-form-values';
import { useReceiptFormContext } from '../use-receipt-form';
import { AlreadySavedSheet } from './already-saved-sheet';
import { renewFormIds } from './renew-form-ids';
import { useStoreSavedReceipt } from './use-store-saved-receipt';

type SavedHandler = (receipt: Receipt) => void;

/**
 * Validates the form and creates its receipt through `sendReceipt`. Render `conflictSheet`: it
 * opens when an earlier attempt, whose response was lost, has saved different input.
 */
export function useReceiptSubmission(sendReceipt: (input: ReceiptFormOutput) => Promise<Receipt>) {
  const form = useReceiptFormContext();
  const { callEndpoint } = useApi();
  const { generateId } = useDependencies();
  const storeSavedReceipt = useStoreSavedReceipt();

  const { mutate, reset, isPending, data, variables } = useMutation({
    async mutationFn({ input }: { input: ReceiptFormOutput; onSaved: SavedHandler }) {
      try {
        return { receipt: await sendReceipt(input), isConflict: false };
      } catch (error) {
        if (!hasErrorCode(error, 'idConflict')) {
          throw error;
        }
        const receipt = await callEndpoint(getReceiptEndpoint, { receiptId: input.id });
        return { receipt, isConflict: true };
      }
    },
    onSuccess: ({ receipt }) => storeSavedReceipt(receipt),
  });

  function submitForm(onSaved: SavedHandler, onInvalid?: SubmitErrorHandler<ReceiptFormValues>) {
    // A callback passed to `mutate` is skipped if the user has left the screen in the meantime.
    function sendInput(input: ReceiptFormOutput) {
      mutate(
        { input, onSaved },
        { onSuccess: ({ receipt, isConflict }) => (isConflict ? undefined : onSaved(receipt)) },
      );
    }
    return form.handleSubmit(sendInput, onInvalid)();
  }

  function saveSeparately(savedReceipt: Receipt, onSaved: SavedHandler) {
    const values = renewFormIds(form.getValues(), savedReceipt, generateId);
    form.reset(values, { keepDefaultValues: true });
    void submitForm(onSaved);
  }

  const conflictSheet = data?.isConflict && variables && (
    <AlreadySavedSheet
      receipt={data.receipt}
      input={variables.input}
      onUpdated={variables.onSaved}
      onSaveSeparately={() => saveSeparately(data.receipt, variables.onSaved)}
      onCancel={reset}
    />
  );
  return { submitForm, isPending, conflictSheet };
}
