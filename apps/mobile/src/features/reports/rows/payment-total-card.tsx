import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import type { ReportPaymentFilter } from '@shoe-repair/contract/reports';
import { useFormat } from '../../../i18n/use-format';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';
import { PAYMENT_METHOD_LABELS } from '../../payments/payment-method-labels';
import { getPaymentTotal } from '../get-payment-total';
import { TotalCard } from './total-card';

export function PaymentTotalCard({ filter }: { filter: ReportPaymentFilter }) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatDateRange = useFormatDateRange();
  const { kind, method, memberId, startDate, endDate } = filter;
  const kindLabels = {
    payment: t({ message: 'Collected', context: 'money received' }),
    refund: t`Refunds`,
  };

  function describeTotal(report: Report) {
    const member = report.members.find(({ id }) => id === memberId);
    // A member without payments in the range is absent from `members`.
    const totals = memberId === undefined ? report.payments : member;
    return {
      labels: [
        member && (member.name ?? t`Former employee`),
        method && t(PAYMENT_METHOD_LABELS[method]),
        kind ? kindLabels[kind] : t`After refunds`,
        formatDateRange(startDate, endDate),
      ],
      value: formatAmount(totals ? getPaymentTotal(totals, filter) : 0),
    };
  }

  return <TotalCard range={filter} describeTotal={describeTotal} />;
}
