import { useLingui } from '@lingui/react/macro';
import type { ReceiptEvent } from '@shoe-repair/contract/receipt-event';
import { useFormat } from '../../i18n/use-format';
import { KeyValueRow } from '../../ui/key-value-row';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import { useFormatAttribution } from '../receipts/use-format-attribution';
import { describeReceiptChange } from './describe-receipt-change';

export function ReceiptHistory({ events }: { events: readonly ReceiptEvent[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const formatAttribution = useFormatAttribution();
  return (
    <>
      <SectionHeader title={t`History`} />
      <RowGroup>
        {events.map((event) => (
          <KeyValueRow
            key={event.id}
            padded
            variant="small"
            label={describeReceiptChange(event.change, format)}
            value={formatAttribution(event.memberName, event.createdAt)}
            valueColor="textMuted"
          />
        ))}
      </RowGroup>
    </>
  );
}
