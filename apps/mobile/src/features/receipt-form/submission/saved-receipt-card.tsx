import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { useFormat } from '../../../i18n/use-format';
import { KeyValueRow } from '../../../ui/key-value-row';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { Tag } from '../../../ui/tag';
import { summarizeItems } from '../../receipts/summarize-items';

export function SavedReceiptCard({ receipt }: { receipt: Receipt }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <RowGroup inset>
      <ListRow
        leading={<Tag label={receipt.number} />}
        title={receipt.customer.name}
        subtitle={summarizeItems(receipt.items)}
      />
      <KeyValueRow
        padded
        label={t`Pickup`}
        value={format.formatDate(receipt.pickupDate, 'weekdayDayMonth')}
      />
      <KeyValueRow padded label={t`Total`} value={format.formatAmount(receipt.total)} />
      <KeyValueRow padded label={t`Amount paid`} value={format.formatAmount(receipt.paidAmount)} />
    </RowGroup>
  );
}
