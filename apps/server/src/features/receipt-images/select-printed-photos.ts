import type { Photo } from '@shoe-repair/contract/receipt';

/** Each thumbnail takes up to 1 MB while it is decoded. */
const PHOTO_COUNT_BUDGET = 24;

/** Divides the budget among `itemCount` items, at least one photo each, annotated photos first. */
export function selectPrintedPhotos(itemPhotos: Photo[], itemCount: number) {
  const uploadedPhotos = itemPhotos
    .filter((photo) => photo.isUploaded)
    .toSorted((first, second) => Number(isAnnotated(second)) - Number(isAnnotated(first)));
  const photos = uploadedPhotos.slice(0, Math.max(1, Math.floor(PHOTO_COUNT_BUDGET / itemCount)));
  return { photos, omittedPhotoCount: uploadedPhotos.length - photos.length };
}

export function isAnnotated(photo: Photo): boolean {
  return photo.annotations.length > 0;
}
