import { useLingui } from '@lingui/react/macro';
import type { Item, ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { ActionSheet } from '../../ui/action-sheet';
import { Button } from '../../ui/button';
import { formatItemTitle } from '../receipt-form/format-item-title';
import { summarizeItems } from '../receipts/summarize-items';

/** On a receipt with several items, it first asks which one came back. */
export function ReworkButton({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const router = useRouter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const onlyItem = receipt.items.length === 1 ? receipt.items[0] : undefined;

  function openReworkForm(item: Item) {
    router.navigate(`/receipts/${receipt.id}/rework?itemId=${item.id}`);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Repeat}
        label={t({
          message: 'Take in again',
          comment: 'Starts a new receipt for an item that came back',
        })}
        onPress={() => (onlyItem ? openReworkForm(onlyItem) : setIsSheetVisible(true))}
      />
      <ActionSheet
        visible={isSheetVisible}
        title={t`Which item came back?`}
        actions={receipt.items.map((item, index) => ({
          label: formatItemTitle(index),
          description: summarizeItems([item]),
          icon: Repeat,
          onPress: () => openReworkForm(item),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
