import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import Check from 'lucide-react-native/icons/check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useIsOffline } from '../../api/use-is-offline';
import { RowActionButton } from './row-action-button';
import { useChangeReceiptStatus } from './use-change-receipt-status';

interface NextActionButtonProps {
  /** An `open` or `ready` receipt. */
  receipt: ReceiptSummary;
  onHandOver: (receipt: ReceiptSummary) => void;
}

export function NextActionButton({ receipt, onHandOver }: NextActionButtonProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const changeStatus = useChangeReceiptStatus();
  const receiptNumber = receipt.number;

  if (receipt.status === 'ready') {
    return (
      <RowActionButton
        label={t`Hand over`}
        aria-label={t`Hand over: receipt ${receiptNumber}`}
        icon={ShoppingBag}
        onPress={() => onHandOver(receipt)}
      />
    );
  }
  return (
    <RowActionButton
      label={t`Mark ready`}
      aria-label={t`Mark ready: receipt ${receiptNumber}`}
      icon={Check}
      pending={changeStatus.isPending}
      disabled={isOffline}
      onPress={() => changeStatus.mutate({ receipt, status: 'ready' })}
    />
  );
}
