import { Trans } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';

export function BalanceLabel({ receipt }: { receipt: ReceiptSummary }) {
  const format = useFormat();
  if (receipt.status === 'cancelled') {
    return null;
  }
  if (receipt.balance === 0) {
    return (
      <Text variant="small" weight="semibold">
        {receipt.total === 0 ? (
          <Trans>No charge</Trans>
        ) : (
          <Trans context="nothing is owed">Paid</Trans>
        )}
      </Text>
    );
  }
  const balance = format.formatAmount(receipt.balance);
  return (
    <Text
      variant="small"
      weight="semibold"
      color={receipt.status === 'handedOver' ? 'danger' : 'text'}
    >
      <Trans>{balance} owed</Trans>
    </Text>
  );
}
