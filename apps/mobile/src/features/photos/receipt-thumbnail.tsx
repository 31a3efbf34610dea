import type { Photo } from '@shoe-repair/contract/receipt';
import { PhotoThumbnail } from './photo-thumbnail';

interface ReceiptThumbnailProps {
  receipt: { id: string; items: { photos: Pick<Photo, 'id' | 'isUploaded'>[] }[] };
  size?: number;
}

export function ReceiptThumbnail({ receipt, size }: ReceiptThumbnailProps) {
  const photos = receipt.items.flatMap((item) => item.photos);
  const photo = photos.find(({ isUploaded }) => isUploaded) ?? photos[0];
  return (
    <PhotoThumbnail
      receiptId={receipt.id}
      photoId={photo?.id}
      isUploaded={photo?.isUploaded}
      size={size}
    />
  );
}
