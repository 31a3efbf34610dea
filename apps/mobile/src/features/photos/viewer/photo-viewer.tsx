import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { AnnotationEditor, type AnnotationSession } from '../annotations/annotation-editor';
import { AnnotationLegend } from '../annotations/annotation-legend';
import { formatPhotoPosition } from '../format-photo-position';
import { useIsPhotoUndeclared, usePhotoStatus, type AnnotatedPhoto } from '../photo-status';
import { FullScreenModal } from './full-screen-modal';
import { PhotoPager } from './photo-pager';
import { ThumbnailTabs } from './thumbnail-tabs';

interface PhotoViewerProps {
  photos: AnnotatedPhoto[];
  /** The viewer is closed while no photo has this id. */
  photoId: string | null;
  onPhotoIdChange: (photoId: string | null) => void;
  canRemoveUploaded: boolean;
  onRemove: (photoId: string) => void;
  onAnnotate: (photo: AnnotatedPhoto) => void;
  /** While set, the annotation editor replaces the gallery. */
  annotationSession: AnnotationSession | undefined;
  /** Shown in place of the thumbnails. */
  footer?: ReactNode;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { photos, photoId, onPhotoIdChange, annotationSession } = props;
  const { t } = useLingui();
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) {
    return null;
  }
  return (
    <FullScreenModal
      label={t`Photos`}
      onClose={annotationSession?.onClose ?? (() => onPhotoIdChange(null))}
    >
      {annotationSession ? (
        <AnnotationEditor {...annotationSession} photo={photo} />
      ) : (
        <PhotoGallery {...props} photo={photo} />
      )}
    </FullScreenModal>
  );
}

function PhotoGallery({
  photos,
  photo,
  onPhotoIdChange,
  canRemoveUploaded,
  onRemove,
  onAnnotate,
  footer,
}: PhotoViewerProps & { photo: AnnotatedPhoto }) {
  const { t } = useLingui();
  const status = usePhotoStatus(photo);
  const isUndeclared = useIsPhotoUndeclared(photo.id);
  const canRemove = status !== 'uploaded' || canRemoveUploaded;
  const index = photos.indexOf(photo);
  const selectIndex = (nextIndex: number) => onPhotoIdChange((photos[nextIndex] ?? photo).id);

  return (
    <Screen fullWidth>
      <ScreenHeader
        title={formatPhotoPosition(index, photos.length)}
        onClose={() => onPhotoIdChange(null)}
        actions={
          canRemove && (
            <IconButton icon={Trash2} label={t`Remove photo`} onPress={() => onRemove(photo.id)} />
          )
        }
      />
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
      <AnnotationLegend annotations={photo.annotations} />
      {footer ?? (
        <>
          <Button
            compact
            variant="surface"
            icon={MapPin}
            label={photo.annotations.length === 0 ? t`Mark damage` : t`Edit damage marks`}
            disabled={status === 'missing' || isUndeclared}
            onPress={() => onAnnotate(photo)}
            style={styles.annotateButton}
          />
          <ThumbnailTabs photos={photos} index={index} onIndexChange={selectIndex} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  annotateButton: { alignSelf: 'center' },
});
