import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { useErasurePreviewQuery } from './erasure-queries';

/** Warns if the customer has active receipts or a balance. */
export function ErasureWarning({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const { activeReceiptCount = 0, balance = 0 } = useErasurePreviewQuery(customerId).data ?? {};
  const amount = format.formatAmount(balance);
  const lines = [
    activeReceiptCount > 0 &&
      plural(activeReceiptCount, {
        one: '# job has not been picked up.',
        other: '# jobs have not been picked up.',
      }),
    balance > 0 && t`This customer still owes ${amount}.`,
  ].filter(Boolean);

  if (lines.length === 0) {
    return null;
  }
  return <Banner tone="warning" message={lines.join('\n')} />;
}
