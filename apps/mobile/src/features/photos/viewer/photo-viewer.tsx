import { useLingui } from '@lingui/react/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { formatPhotoPosition } from '../format-photo-position';
import { usePhotoStatus, type PhotoReference } from '../photo-status';
import { FullScreenModal } from './full-screen-modal';
import { PhotoPager } from './photo-pager';
import { ThumbnailTabs } from './thumbnail-tabs';

interface PhotoViewerProps {
  photos: PhotoReference[];
  /** The viewer is closed while no photo has this id. */
  photoId: string | null;
  onPhotoIdChange: (photoId: string | null) => void;
  canRemoveUploaded: boolean;
  onRemove: (photoId: string) => void;
  /** Shown in place of the thumbnails. */
  footer?: ReactNode;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const photo = props.photos.find(({ id }) => id === props.photoId);
  return photo && <OpenPhotoViewer {...props} photo={photo} />;
}

function OpenPhotoViewer({
  photos,
  photo,
  onPhotoIdChange,
  canRemoveUploaded,
  onRemove,
  footer,
}: PhotoViewerProps & { photo: PhotoReference }) {
  const { t } = useLingui();
  const canRemove = usePhotoStatus(photo) !== 'uploaded' || canRemoveUploaded;
  const index = photos.indexOf(photo);
  const selectIndex = (nextIndex: number) => onPhotoIdChange((photos[nextIndex] ?? photo).id);
  const closeViewer = () => onPhotoIdChange(null);

  return (
    <FullScreenModal label={t`Photos`} onClose={closeViewer}>
      <Screen fullWidth>
        <ScreenHeader
          title={formatPhotoPosition(index, photos.length)}
          onClose={closeViewer}
          actions={
            canRemove && (
              <IconButton
                icon={Trash2}
                label={t`Remove photo`}
                onPress={() => onRemove(photo.id)}
              />
            )
          }
        />
        <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
        {footer ?? <ThumbnailTabs photos={photos} index={index} onIndexChange={selectIndex} />}
      </Screen>
    </FullScreenModal>
  );
}
