import { PhotoPlaceholder } from '../../ui/photo-placeholder';
import { PhotoPreview } from './photo-preview';

interface PhotoThumbnailProps {
  receiptId: string;
  /** `undefined` shows the placeholder. */
  photoId: string | undefined;
  isUploaded?: boolean;
  size?: number;
}

export function PhotoThumbnail({
  receiptId,
  photoId,
  isUploaded = false,
  size = 64,
}: PhotoThumbnailProps) {
  if (photoId === undefined) {
    return <PhotoPlaceholder size={size} />;
  }
  return (
    <PhotoPreview
      key={photoId}
      photo={{ id: photoId, receiptId, isUploaded }}
      style={{ width: size, height: size }}
    />
  );
}
