import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/use-is-offline';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useRemovePhotoMutation } from './photo-queries';

interface RemovePhotoConfirmationProps {
  receiptId: string;
  photoId: string;
  onCancel: () => void;
}

/** Not a sheet: removal closes the viewer, and iOS cannot dismiss two nested modals at once. */
export function RemovePhotoConfirmation({
  receiptId,
  photoId,
  onCancel,
}: RemovePhotoConfirmationProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const removal = useRemovePhotoMutation();
  return (
    <Footer>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading">{t`Remove this photo?`}</Text>
        <Text color="textMuted">
          {isOffline
            ? t`You are offline. Photos can be removed when the connection is back.`
            : t`It is removed from the receipt for everyone. This cannot be undone.`}
        </Text>
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />
        <SaveButton
          variant="danger"
          label={t`Remove`}
          pending={removal.isPending}
          onPress={() => removal.mutate({ receiptId, photoId })}
        />
      </ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
