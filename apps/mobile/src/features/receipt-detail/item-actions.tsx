import { useLingui } from '@lingui/react/macro';
import type { Item, ReceiptSummary } from '@shoe-repair/contract/receipt';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useChangeItemStatus } from './use-change-item-status';

interface ItemActionsProps {
  receipt: ReceiptSummary;
  /** An `open` or `ready` item of `receipt`. */
  item: Item;
  itemNumber: number;
  onHandOver: (itemId: string) => void;
}

export function ItemActions({ receipt, item, itemNumber, onHandOver }: ItemActionsProps) {
  const { t } = useLingui();
  const changeStatus = useChangeItemStatus(item.id, itemNumber);
  const isReady = item.status === 'ready';
  return (
    <ButtonRow>
      <SaveButton
        compact
        variant="secondary"
        icon={isReady ? RotateCcw : Check}
        label={isReady ? t`Reopen` : t`Mark ready`}
        aria-label={isReady ? t`Reopen: item ${itemNumber}` : t`Mark ready: item ${itemNumber}`}
        pending={changeStatus.isPending}
        onPress={() => changeStatus.mutate({ receipt, status: isReady ? 'open' : 'ready' })}
      />
      <Button
        compact
        variant="secondary"
        icon={ShoppingBag}
        label={t`Hand over`}
        aria-label={t`Hand over: item ${itemNumber}`}
        onPress={() => onHandOver(item.id)}
      />
    </ButtonRow>
  );
}
