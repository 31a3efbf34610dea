import type { Photo } from '@shoe-repair/contract/receipt';
import { useStore } from 'zustand';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { usePhotoQueue } from './photo-queue-context';
import { findPendingPhoto } from './photo-status';
import { PhotoThumbnail } from './photo-thumbnail';
import { useUploadDeclaredPhotos } from './use-upload-declared-photos';

const NARROW_THUMBNAIL_SIZE = 48;

interface ReceiptThumbnailProps {
  receipt: { id: string; items: { photos: Pick<Photo, 'id' | 'isUploaded'>[] }[] };
  size?: number;
}

/** A photo whose upload failed takes precedence, so that a list shows which receipt needs Retry. */
export function ReceiptThumbnail({ receipt, size }: ReceiptThumbnailProps) {
  const defaultSize = useIsNarrowWindow() ? NARROW_THUMBNAIL_SIZE : undefined;
  const photos = receipt.items.flatMap((item) => item.photos);
  useUploadDeclaredPhotos(receipt.id, photos);
  const failedPhoto = useStore(usePhotoQueue().store, (state) =>
    photos.find(({ id }) => findPendingPhoto(state, id)?.status === 'failed'),
  );
  const photo = failedPhoto ?? photos.find(({ isUploaded }) => isUploaded) ?? photos[0];
  return (
    <PhotoThumbnail
      receiptId={receipt.id}
      photoId={photo?.id}
      isUploaded={photo?.isUploaded}
      size={size ?? defaultSize}
    />
  );
}
