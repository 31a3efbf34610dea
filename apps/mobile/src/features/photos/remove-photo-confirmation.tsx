import { useLingui } from '@lingui/react/macro';
import { useIsOffline } from '../../api/use-is-offline';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { useRemovePhoto } from './photo-queries';
import { ConfirmationFooter } from './viewer/confirmation-footer';

interface RemovePhotoConfirmationProps {
  receiptId: string;
  photoId: string;
  onCancel: () => void;
}

export function RemovePhotoConfirmation({
  receiptId,
  photoId,
  onCancel,
}: RemovePhotoConfirmationProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const removal = useRemovePhoto();
  const message = isOffline
    ? t`You are offline. Photos can be removed when the connection is back.`
    : t`It is removed from the receipt for everyone. This cannot be undone.`;
  return (
    <ConfirmationFooter title={t`Remove this photo?`} message={message}>
      <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />
      <SaveButton
        variant="danger"
        label={t`Remove`}
        pending={removal.isPending}
        onPress={() => removal.mutate({ receiptId, photoId })}
      />
    </ConfirmationFooter>
  );
}
