import { useLingui } from '@lingui/react/macro';
import type { Item } from '@shoe-repair/contract/receipt';
import { MAX_PHOTOS_PER_ITEM } from '@shoe-repair/domain/limits';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPermission } from '../../session/membership-context';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { AddPhotoTile } from './add-photo-tile';
import { useReceiptAnnotationSession } from './annotations/use-receipt-annotation-session';
import { usePhotoQueue } from './photo-queue-context';
import { PhotoTile } from './photo-tile';
import { RemovePhotoConfirmation } from './remove-photo-confirmation';
import { TileGrid } from './tile-grid';
import { UploadNotices } from './upload-notices';
import { useItemPhotos } from './use-item-photos';
import { usePhotoPicker } from './use-photo-picker';
import { PhotoViewer } from './viewer/photo-viewer';

interface ItemPhotoGridProps {
  receiptId: string;
  item: Pick<Item, 'id' | 'photos'>;
}

/** The photos of an item on a saved receipt. Adding and removing take effect at once. */
export function ItemPhotoGrid({ receiptId, item }: ItemPhotoGridProps) {
  const { t } = useLingui();
  const photoQueue = usePhotoQueue();
  const photos = useItemPhotos(receiptId, item);
  const canRemoveUploaded = useHasPermission('editReceipts');
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);
  const { session, startSession } = useReceiptAnnotationSession(receiptId, viewedPhotoId);
  const { openPicker, pickerSheets } = usePhotoPicker(photos.length, (uris) =>
    photoQueue.appendItemPhotos(receiptId, item.id, photoQueue.addPhotos(uris)),
  );

  function viewPhoto(photoId: string | null) {
    setViewedPhotoId(photoId);
    setPhotoIdToRemove(null);
  }

  return (
    <View style={styles.container}>
      {photos.length === 0 ? (
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t`Add photo`}
          onPress={openPicker}
        />
      ) : (
        <TileGrid columnCount={photos.length < 3 ? 3 : 4}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              index={index}
              photoCount={photos.length}
              onPress={() => viewPhoto(photo.id)}
            />
          ))}
          {photos.length < MAX_PHOTOS_PER_ITEM && (
            <AddPhotoTile photoCount={photos.length} onPress={openPicker} />
          )}
        </TileGrid>
      )}
      <UploadNotices photos={photos} />
      {pickerSheets}
      <PhotoViewer
        photos={photos}
        photoId={viewedPhotoId}
        onPhotoIdChange={viewPhoto}
        canRemoveUploaded={canRemoveUploaded}
        onRemove={setPhotoIdToRemove}
        onAnnotate={startSession}
        annotationSession={session}
        footer={
          photoIdToRemove && (
            <RemovePhotoConfirmation
              receiptId={receiptId}
              photoId={photoIdToRemove}
              onCancel={() => setPhotoIdToRemove(null)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
