import type { PhotoSize } from '@shoe-repair/contract/photos';

export interface PhotoKey {
  receiptId: string;
  photoId: string;
}

const FILE_SUFFIX_BY_SIZE: Record<PhotoSize, string> = {
  full: '.jpg',
  thumbnail: '.thumbnail.jpg',
};

export function getPhotoPath(
  businessId: string,
  { receiptId, photoId }: PhotoKey,
  size: PhotoSize,
): string {
  return `businesses/${businessId}/receipts/${receiptId}/${photoId}${FILE_SUFFIX_BY_SIZE[size]}`;
}
