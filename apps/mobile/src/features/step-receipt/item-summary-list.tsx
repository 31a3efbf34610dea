import type { Photo } from '@shoe-repair/contract/receipt';
import type { DraftPosition } from '@shoe-repair/domain/draft-steps';
import { calculateItemPrice } from '@shoe-repair/domain/receipt-totals';
import { useWatch } from 'react-hook-form';
import { formatList } from '../../i18n/format-list';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { useDirectionMark } from '../../ui/use-direction-mark';
import { PhotoThumbnail } from '../photos/photo-thumbnail';
import { formatItemTitle } from '../receipt-form/format-item-title';
import { parseItemPrices } from '../receipt-form/parse-item-prices';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

interface ItemSummaryListProps {
  /** Shows only this item instead of all. */
  onlyItemIndex?: number;
  savedPhotos: Photo[];
  onSelect: (position: DraftPosition) => void;
}

export function ItemSummaryList({ onlyItemIndex, savedPhotos, onSelect }: ItemSummaryListProps) {
  const format = useFormat();
  const directionMark = useDirectionMark();
  const { control } = useReceiptFormContext();
  const [draftId, items] = useWatch({ control, name: ['id', 'items'] });
  const entries = [...items.entries()].filter(
    ([itemIndex]) => onlyItemIndex === undefined || itemIndex === onlyItemIndex,
  );
  return (
    <RowGroup>
      {entries.map(([itemIndex, item]) => {
        const [photoId] = item.photoIds;
        const description = item.description.trim();
        const numberedDescription = `${directionMark}${itemIndex + 1} · ${description}`;
        return (
          <ListRow
            key={item.id}
            leading={
              <PhotoThumbnail
                receiptId={draftId}
                photoId={photoId}
                isUploaded={savedPhotos.find((photo) => photo.id === photoId)?.isUploaded}
                size={40}
              />
            }
            title={description ? numberedDescription : formatItemTitle(itemIndex)}
            subtitle={formatList(item.services.map((service) => service.name))}
            value={format.formatAmount(calculateItemPrice(parseItemPrices(item, format)))}
            onPress={() => onSelect({ step: 'services', itemIndex })}
          />
        );
      })}
    </RowGroup>
  );
}
