import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type ApiErrorCode } from '@shoe-repair/contract/api-error';
import type { Receipt, ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showApiErrorToast } from '../../api/error-messages';
import { useDependencies } from '../../app-dependencies';
import { showErrorToast } from '../../ui/toast';
import { refreshReceipt, storeReceipt } from './receipt-cache';

/** Input is validated against the displayed receipt, so these codes mean that it was stale. */
const STALE_RECEIPT_ERROR_CODES: ApiErrorCode[] = [
  'versionConflict',
  'invalidStatus',
  'overpayment',
  'unpaidBalance',
  'refundMismatch',
  'invalidVoid',
];

interface ReceiptMutationOptions<Variables> {
  sendRequest: (variables: Variables, requestId: string) => Promise<Receipt>;
  onSaved: (variables: Variables, savedReceipt: Receipt) => void;
  /** Called once `variables.receipt` is outdated: after a save, and after a conflict. */
  onReceiptChanged?: (receiptId: string) => void;
  /** Replaces the toast for an error that is not a conflict. */
  onError?: (error: Error) => void;
}

/** An idempotent write to `variables.receipt`, which is the receipt as the user saw it. */
export function useReceiptMutation<Variables extends { receipt: ReceiptSummary }>({
  sendRequest,
  onSaved,
  onReceiptChanged,
  onError = showApiErrorToast,
}: ReceiptMutationOptions<Variables>) {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const { generateId, haptics } = useDependencies();
  const [requestIds] = useState(() => new Map<string, string>());

  // Every saved write increments `version`, so a second write to the same version is a retry.
  function getRequestId({ id, version }: ReceiptSummary): string {
    const key = `${id}:${version}`;
    const requestId = requestIds.get(key) ?? generateId();
    requestIds.set(key, requestId);
    return requestId;
  }

  function reportConflict(receiptId: string, message: string) {
    showErrorToast(message);
    onReceiptChanged?.(receiptId);
  }

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables, getRequestId(variables.receipt)),
    onSuccess: (savedReceipt, variables) => {
      storeReceipt(queryClient, savedReceipt);
      haptics.playConfirmation();
      onReceiptChanged?.(savedReceipt.id);
      onSaved(variables, savedReceipt);
    },
    onError: (error, { receipt }) => {
      // Also after a network error, because the write may have been committed.
      void refreshReceipt(queryClient, receipt.id);
      if (hasErrorCode(error, ...STALE_RECEIPT_ERROR_CODES)) {
        reportConflict(
          receipt.id,
          t`Not saved: this receipt was just changed on another device. Check it again.`,
        );
      } else if (hasErrorCode(error, 'idConflict')) {
        reportConflict(receipt.id, t`Your earlier attempt was saved after all. Check the receipt.`);
      } else {
        onError(error);
      }
    },
  });
}
