import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { omitPlaceholderData } from '../../api/omit-placeholder-data';
import { QueryFallback } from '../../api/query-fallback';
import { useDependencies } from '../../app-dependencies';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { QuickReceiptScreen } from '../quick-receipt/quick-receipt-screen';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { useFormValuesFactory } from '../receipt-form/use-form-values-factory';
import { useReceiptQuery } from '../receipts/receipt-queries';

/** Route parameters: the original `receiptId`, and the `itemId` of the item that came back. */
export function ReworkScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { receiptId, itemId } = useLocalSearchParams<{ receiptId: string; itemId?: string }>();
  const query = omitPlaceholderData(useReceiptQuery(receiptId));
  if (query.data) {
    return <ReworkForm receipt={query.data} itemId={itemId} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t`Take in again`} onClose={() => router.back()} />
      <ScreenScrollView>
        <QueryFallback query={query} skeleton={<ListSkeleton />} />
      </ScreenScrollView>
    </Screen>
  );
}

function ReworkForm({ receipt, itemId }: { receipt: ReceiptSummary; itemId: string | undefined }) {
  const { generateId } = useDependencies();
  const { createEmptyItem, createEmptyValues, convertToValues } = useFormValuesFactory();
  const [prefilledValues] = useState((): ReceiptFormValues => {
    const { customer, items } = convertToValues(receipt);
    const item = items.find(({ id }) => id === itemId) ?? createEmptyItem();
    return {
      ...createEmptyValues(),
      customer,
      items: [{ ...item, id: generateId(), photoIds: [], photoAnnotations: {} }],
      originalReceipt: { id: receipt.id, number: receipt.number },
    };
  });
  return <QuickReceiptScreen prefilledValues={prefilledValues} />;
}
