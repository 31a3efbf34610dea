import { Trans, useLingui } from '@lingui/react/macro';
import type { Item, ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { calculatePriceAdjustment } from '@shoe-repair/domain/receipt-totals';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { KeyValueRow } from '../../ui/key-value-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { ItemPhotoGrid } from '../photos/item-photo-grid';
import { formatPartialProgress } from '../receipts/format-partial-progress';
import { ItemActions } from './item-actions';
import { ItemHeading } from './item-heading';

interface ItemCardsProps {
  receipt: ReceiptSummary;
  onHandOverItem: (itemId: string) => void;
}

/** One card for each item, followed by the receipt's notes. */
export function ItemCards({ receipt, onHandOverItem }: ItemCardsProps) {
  const itemCount = receipt.items.length;
  const tracksItems = itemCount > 1 && isActiveStatus(receipt.status);
  const progress = formatPartialProgress(receipt);
  return (
    <>
      {progress !== null && <SectionHeader title={progress} />}
      {receipt.items.map((item, index) => (
        <Card key={item.id}>
          {itemCount > 1 && (
            <ItemHeading
              itemNumber={index + 1}
              itemCount={itemCount}
              status={tracksItems ? item.status : null}
            />
          )}
          {item.description !== null && <Text weight="semibold">{item.description}</Text>}
          <ItemPhotoGrid receiptId={receipt.id} item={item} />
          <PriceLines item={item} />
          {tracksItems && isActiveStatus(item.status) && (
            <ItemActions
              receipt={receipt}
              item={item}
              itemNumber={index + 1}
              onHandOver={onHandOverItem}
            />
          )}
        </Card>
      ))}
      {receipt.notes !== null && (
        <Card>
          <Text variant="small" color="textMuted">
            <Trans>Notes</Trans>
          </Text>
          <Text selectable>{receipt.notes}</Text>
        </Card>
      )}
    </>
  );
}

/** The lines add up to `item.price`. */
function PriceLines({ item }: { item: Item }) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  if (item.services.length === 0) {
    return <KeyValueRow label={t`Price`} value={formatAmount(item.price)} />;
  }
  const adjustment = calculatePriceAdjustment(item);
  return (
    <>
      {item.services.map((service, index) => (
        <KeyValueRow key={index} label={service.name} value={formatAmount(service.price)} />
      ))}
      {adjustment !== 0 && (
        <KeyValueRow
          label={adjustment < 0 ? t`Discount` : t`Surcharge`}
          value={formatAmount(adjustment)}
          labelColor="textMuted"
          valueColor="textMuted"
        />
      )}
    </>
  );
}
