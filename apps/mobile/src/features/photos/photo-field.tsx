import type { Photo } from '@shoe-repair/contract/receipt';
import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';
import { AddPhotoTile } from './add-photo-tile';
import { useFormAnnotationSession } from './annotations/use-form-annotation-session';
import { usePhotoQueue } from './photo-queue-context';
import { PhotoTile } from './photo-tile';
import { TileGrid } from './tile-grid';
import { UploadNotices } from './upload-notices';
import { usePhotoPicker } from './use-photo-picker';
import { PhotoViewer } from './viewer/photo-viewer';

interface PhotoFieldProps {
  /** Photo ids in order. After saving them, pass the result to the queue's `attachPhotos`. */
  value: string[];
  onChange: (photoIds: string[]) => void;
  /** Keyed by photo id. */
  photoAnnotations: Record<string, PhotoAnnotation[]>;
  onAnnotationsChange: (photoId: string, annotations: PhotoAnnotation[]) => void;
  receiptId: string;
  /** The photos that the server has for this receipt or draft. */
  savedPhotos?: Pick<Photo, 'id' | 'isUploaded'>[];
  layout?: 'strip' | 'grid';
  /** Follows the last photo of a strip. */
  trailing?: ReactNode;
}

export function PhotoField({
  value,
  onChange,
  photoAnnotations,
  onAnnotationsChange,
  receiptId,
  savedPhotos = [],
  layout = 'strip',
  trailing,
}: PhotoFieldProps) {
  const { addPhotos, removePhoto } = usePhotoIdEditor(value, onChange);
  const { openPicker, pickerSheets } = usePhotoPicker(value.length, addPhotos);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const { session, startSession } = useFormAnnotationSession(
    viewedPhotoId,
    photoAnnotations,
    onAnnotationsChange,
  );

  const photos = value.map((id) => ({
    id,
    receiptId,
    isUploaded: savedPhotos.some((photo) => photo.id === id && photo.isUploaded),
    annotations: photoAnnotations[id] ?? [],
  }));
  const tileStyle = layout === 'strip' && styles.stripTile;
  const tiles = [
    <AddPhotoTile key="add" photoCount={photos.length} onPress={openPicker} style={tileStyle} />,
    ...photos.map((photo, index) => (
      <PhotoTile
        key={photo.id}
        photo={photo}
        index={index}
        photoCount={photos.length}
        onPress={() => setViewedPhotoId(photo.id)}
        style={tileStyle}
      />
    )),
  ];

  return (
    <View style={styles.field}>
      {layout === 'grid' ? (
        <TileGrid columnCount={3}>{tiles}</TileGrid>
      ) : (
        <View style={styles.strip}>
          {tiles}
          {trailing}
        </View>
      )}
      <UploadNotices photos={photos} />
      {pickerSheets}
      <PhotoViewer
        photos={photos}
        photoId={viewedPhotoId}
        onPhotoIdChange={setViewedPhotoId}
        canRemoveUploaded
        onRemove={removePhoto}
        onAnnotate={startSession}
        annotationSession={session}
      />
    </View>
  );
}

function usePhotoIdEditor(photoIds: string[], onChange: (photoIds: string[]) => void) {
  const photoQueue = usePhotoQueue();
  const [unreadableIds, setUnreadableIds] = useState<string[]>([]);

  // Decoding fails after the id was added, when `photoIds` may have changed again.
  useEffect(() => {
    if (photoIds.some((id) => unreadableIds.includes(id))) {
      onChange(photoIds.filter((id) => !unreadableIds.includes(id)));
    }
  }, [onChange, photoIds, unreadableIds]);

  function addPhotos(uris: string[]) {
    const addedIds = photoQueue.addPhotos(uris, (id) => setUnreadableIds((ids) => [...ids, id]));
    onChange([...photoIds, ...addedIds]);
  }

  function removePhoto(photoId: string) {
    onChange(photoIds.filter((id) => id !== photoId));
    photoQueue.discardPhotos([photoId]);
  }

  return { addPhotos, removePhoto };
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stripTile: { width: 64, height: 64 },
});
