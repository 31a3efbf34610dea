import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import { useFormat } from '../../../i18n/use-format';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { SectionHeader } from '../../../ui/section-header';
import { formatReceiptCount } from '../../receipts/format-receipt-count';
import { openReportRows } from '../open-report-rows';
import { RECEIVABLE_LABELS } from '../receivable-labels';

export function ReceivablesSection({ receivables }: Pick<Report, 'receivables'>) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const { all, handedOver } = receivables;
  return (
    <>
      <SectionHeader title={t`Owed to you now`} />
      <RowGroup>
        <ListRow
          title={t(RECEIVABLE_LABELS.all)}
          subtitle={formatReceiptCount(all.receiptCount)}
          value={formatAmount(all.amount)}
          onPress={() => openReportRows('receivables', { status: 'all' })}
        />
        <ListRow
          title={t(RECEIVABLE_LABELS.handedOver)}
          subtitle={formatReceiptCount(handedOver.receiptCount)}
          value={formatAmount(handedOver.amount)}
          valueColor={handedOver.amount > 0 ? 'danger' : 'text'}
          onPress={() => openReportRows('receivables', { status: 'handedOver' })}
        />
      </RowGroup>
    </>
  );
}
