import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRouteCustomer } from '../receipt-form/customer/use-route-customer';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { useFormValuesFactory } from '../receipt-form/use-form-values-factory';
import { getSharePreviewHref } from '../sharing/get-share-preview-href';
import type { QuickReceipt, ReceiptBatch } from './stored-quick-receipt';

export type QuickReceiptFlow = ReturnType<typeof useQuickReceiptFlow>;

/** Navigates from each receipt of a batch to the next, and from the last to the share preview. */
export function useQuickReceiptFlow(
  stored: QuickReceipt | null,
  prefilledValues?: ReceiptFormValues,
) {
  const { t } = useLingui();
  const router = useRouter();
  const routeCustomer = useRouteCustomer();
  const { createEmptyValues } = useFormValuesFactory();
  const [current, setCurrent] = useState<QuickReceipt>(
    () =>
      stored ?? {
        values: prefilledValues ?? { ...createEmptyValues(), customer: routeCustomer },
        receiptBatch: [],
      },
  );

  /** One message goes to one customer, so a change of customer starts a new batch. */
  function addToBatch({ id, number, customer }: Receipt): ReceiptBatch {
    const earlierReceipts = current.receiptBatch.filter((row) => row.customerId === customer.id);
    return [...earlierReceipts, { id, number, customerId: customer.id }];
  }

  function startNextReceipt(receipt: Receipt) {
    const { number: receiptNumber, orderDate, pickupDate } = receipt;
    const customer = { mode: 'saved', ...receipt.customer } as const;
    setCurrent({
      values: { ...createEmptyValues(), customer, orderDate, pickupDate },
      receiptBatch: addToBatch(receipt),
    });
    AccessibilityInfo.announceForAccessibility(t`Receipt ${receiptNumber} saved`);
  }

  function shareBatch(receiptBatch: ReceiptBatch) {
    const receiptIds = receiptBatch.map(({ id }) => id);
    router.replace(getSharePreviewHref(receiptIds, 'receipt'));
  }

  function closeForm() {
    if (current.receiptBatch.length > 0) {
      shareBatch(current.receiptBatch);
    } else {
      router.back();
    }
  }

  return {
    initialValues: current.values,
    receiptBatch: current.receiptBatch,
    isRestored: current === stored,
    startNextReceipt,
    finishBatch: (receipt: Receipt) => shareBatch(addToBatch(receipt)),
    closeForm,
  };
}
