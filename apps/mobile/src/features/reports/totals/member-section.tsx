import { useLingui } from '@lingui/react/macro';
import type { MethodAmounts } from '@shoe-repair/contract/report';
import { PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { SectionHeader } from '../../../ui/section-header';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import { PAYMENT_METHOD_LABELS } from '../../payments/payment-method-labels';
import { openReportRows } from '../open-report-rows';
import type { ReportSectionProps } from './report-section-props';

export function MemberSection({ report: { members }, range }: ReportSectionProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const isNarrow = useIsNarrowWindow();
  if (members.length === 0) {
    return null;
  }

  function formatMethodLines(amounts: MethodAmounts): string {
    return PAYMENT_METHODS.filter((method) => amounts[method] !== 0)
      .map((method) => `${t(PAYMENT_METHOD_LABELS[method])} · ${formatAmount(amounts[method])}`)
      .join('\n');
  }

  return (
    <>
      <SectionHeader title={t`By team member, after refunds`} />
      <RowGroup>
        {members.map(({ id, name, net }) => (
          <ListRow
            key={id}
            leading={!isNarrow && <Avatar name={name ?? ''} />}
            title={name ?? t`Former employee`}
            subtitle={formatMethodLines(net)}
            value={formatAmount(net.total)}
            onPress={() => openReportRows('payments', { ...range, memberId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
