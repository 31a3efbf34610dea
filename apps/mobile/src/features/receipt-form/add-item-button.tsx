import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_ITEMS_PER_RECEIPT } from '@shoe-repair/domain/limits';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useIsPremium } from '../../session/membership-context';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { useRequirePremium } from '../billing/use-require-premium';
import type { ItemValues } from './receipt-form-values';
import { useFormValuesFactory } from './use-form-values-factory';

interface AddItemButtonProps {
  itemCount: number;
  onAdd: (item: ItemValues) => void;
}

/** Opens the Paywall on the Free plan. */
export function AddItemButton({ itemCount, onAdd }: AddItemButtonProps) {
  const { t } = useLingui();
  const requirePremium = useRequirePremium();
  const isPremium = useIsPremium();
  const { createEmptyItem } = useFormValuesFactory();

  function addItem() {
    if (itemCount >= MAX_ITEMS_PER_RECEIPT) {
      showErrorToast(getItemLimitMessage(MAX_ITEMS_PER_RECEIPT));
    } else {
      onAdd(createEmptyItem());
    }
  }

  return (
    <Button
      label={t`Add another item`}
      icon={isPremium ? Plus : Lock}
      variant="surface"
      onPress={() => requirePremium(addItem)}
    />
  );
}

function getItemLimitMessage(itemCount: number): string {
  return plural(itemCount, {
    one: 'A receipt can have up to # item.',
    other: 'A receipt can have up to # items.',
  });
}
