import { useLingui } from '@lingui/react/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { useDeferredConfirmation } from '../../ui/use-deferred-confirmation';
import { usePhotoQueue } from '../photos/photo-queue-context';
import { useReceiptFormContext } from './use-receipt-form';

interface RemoveItemButtonProps {
  itemIndex: number;
  /** Called after the confirmation has been dismissed, so it may unmount this button. */
  onRemove: (itemIndex: number) => void;
}

export function RemoveItemButton({ itemIndex, onRemove }: RemoveItemButtonProps) {
  const { t } = useLingui();
  const { getValues } = useReceiptFormContext();
  const photoQueue = usePhotoQueue();
  const { openSheet, sheetProps } = useDeferredConfirmation(() => {
    photoQueue.discardPhotos(getValues(`items.${itemIndex}.photoIds`));
    onRemove(itemIndex);
  });
  const itemNumber = itemIndex + 1;

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t`Remove item ${itemNumber}`}
        color="danger"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t`Remove item ${itemNumber}?`}
        message={t`Its services, price and photos are removed with it.`}
        confirmLabel={t`Remove item`}
        destructive
      />
    </>
  );
}
