import { Trans, useLingui } from '@lingui/react/macro';
import type { Item, ReceiptSummary } from '@shoe-repair/contract/receipt';
import { calculatePriceAdjustment } from '@shoe-repair/domain/receipt-totals';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { KeyValueRow } from '../../ui/key-value-row';
import { Text } from '../../ui/text';
import { ItemPhotoGrid } from '../photos/item-photo-grid';

/** One card for each item, followed by the receipt's notes. */
export function ItemCards({ receipt }: { receipt: ReceiptSummary }) {
  const itemCount = receipt.items.length;
  return (
    <>
      {receipt.items.map((item, index) => (
        <Card key={item.id}>
          {itemCount > 1 && <ItemPosition itemNumber={index + 1} itemCount={itemCount} />}
          <ItemPhotoGrid receiptId={receipt.id} item={item} />
          {item.description !== null && <Text weight="semibold">{item.description}</Text>}
          <PriceLines item={item} />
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

function ItemPosition({ itemNumber, itemCount }: { itemNumber: number; itemCount: number }) {
  return (
    <Text role="heading" variant="small" color="textMuted">
      <Trans>
        Item {itemNumber} of {itemCount}
      </Trans>
    </Text>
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
