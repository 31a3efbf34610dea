import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { Text } from '../../ui/text';
import { appendRackLocation } from './append-rack-location';
import { formatPartialProgress } from './format-partial-progress';
import { summarizeItems } from './summarize-items';

export function ItemSummaryLabel({ receipt }: { receipt: ReceiptSummary }) {
  const progress = formatPartialProgress(receipt);
  if (progress === null) {
    return (
      <Text variant="small" color="textMuted" numberOfLines={1}>
        {summarizeItems(receipt.items)}
      </Text>
    );
  }
  // The badge of a ready receipt already shows the rack location.
  return (
    <Text variant="small" weight="medium" color="success">
      {receipt.status === 'ready' ? progress : appendRackLocation(progress, receipt.rackLocation)}
    </Text>
  );
}
