import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { formatReceiptCount } from '../../receipts/format-receipt-count';

type CustomerSummaryRowProps = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> & {
  customer: { name: string; phone: string | null; receiptCount?: number };
};

export function CustomerSummaryRow({ customer, ...rowProps }: CustomerSummaryRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { name, phone, receiptCount = 0 } = customer;
  // The isolate characters keep the groups of digits in order in a right-to-left layout.
  const details = [phone === null ? t`No phone` : `\u2066${format.formatPhone(phone)}\u2069`];
  if (receiptCount > 0) {
    details.push(formatReceiptCount(receiptCount));
  }
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details.join(' · ')}
    />
  );
}
