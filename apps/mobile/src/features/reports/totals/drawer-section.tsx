import { useLingui } from '@lingui/react/macro';
import { PAYMENT_METHODS, type PaymentMethod } from '@shoe-repair/domain/payment';
import { useFormat } from '../../../i18n/use-format';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { SectionHeader } from '../../../ui/section-header';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import { PAYMENT_METHOD_ICONS } from '../../payments/payment-method-icons';
import { PAYMENT_METHOD_LABELS } from '../../payments/payment-method-labels';
import { openReportRows } from '../open-report-rows';
import type { ReportSectionProps } from './report-section-props';

/** Each method's net amount, to compare with the cash drawer and the card terminal. */
export function DrawerSection({ report: { payments }, range }: ReportSectionProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const isNarrow = useIsNarrowWindow();

  function describeRefunds(method: PaymentMethod): string | undefined {
    if (payments.refunded[method] === 0) {
      return undefined;
    }
    const collectedAmount = formatAmount(payments.collected[method]);
    const refundedAmount = formatAmount(payments.refunded[method]);
    return t`${collectedAmount} collected, ${refundedAmount} refunded`;
  }

  return (
    <>
      <SectionHeader
        title={t({
          message: 'Drawer count, after refunds',
          comment: "Heading over the amounts to check against the day's cash drawer",
        })}
      />
      <RowGroup>
        {PAYMENT_METHODS.map((method) => (
          <ListRow
            key={method}
            icon={isNarrow ? undefined : PAYMENT_METHOD_ICONS[method]}
            title={t(PAYMENT_METHOD_LABELS[method])}
            subtitle={describeRefunds(method)}
            value={formatAmount(payments.net[method])}
            onPress={() => openReportRows('payments', { ...range, method })}
          />
        ))}
      </RowGroup>
    </>
  );
}
