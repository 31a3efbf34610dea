import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { listActiveItems } from '@shoe-repair/domain/item-status';
import { useFormat } from '../../i18n/use-format';
import { CheckRow } from '../../ui/check-row';
import { Field } from '../../ui/field';
import { RowGroup } from '../../ui/row-group';
import { ReceiptThumbnail } from '../photos/receipt-thumbnail';
import { formatItemTitle } from '../receipt-form/format-item-title';
import { RECEIPT_STATUS_LABELS } from '../receipts/receipt-status-labels';
import { summarizeItems } from '../receipts/summarize-items';

const THUMBNAIL_SIZE = 44;

interface HandoverItemPickerProps {
  receipt: ReceiptSummary;
  /** The ids of the selected items. */
  value: string[];
  disabled: boolean;
  onChange: (itemIds: string[]) => void;
}

export function HandoverItemPicker({
  receipt,
  value,
  disabled,
  onChange,
}: HandoverItemPickerProps) {
  const { t } = useLingui();
  const format = useFormat();

  function toggleItem(itemId: string) {
    onChange(value.includes(itemId) ? value.filter((id) => id !== itemId) : [...value, itemId]);
  }

  return (
    <Field error={value.length === 0 ? t`Choose at least one item to hand over.` : undefined}>
      <RowGroup inset>
        {listActiveItems(receipt.items).map((item) => (
          <CheckRow
            key={item.id}
            title={item.description ?? summarizeItems([item])}
            subtitle={[
              formatItemTitle(receipt.items.indexOf(item)),
              t(RECEIPT_STATUS_LABELS[item.status]),
              format.formatShortAmount(item.price),
            ].join(' · ')}
            checked={value.includes(item.id)}
            disabled={disabled}
            trailing={
              <ReceiptThumbnail receipt={{ id: receipt.id, items: [item] }} size={THUMBNAIL_SIZE} />
            }
            onPress={() => toggleItem(item.id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
