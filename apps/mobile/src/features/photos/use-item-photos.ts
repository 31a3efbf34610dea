import type { Item } from '@shoe-repair/contract/receipt';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePhotoQueue } from './photo-queue-context';
import type { AnnotatedPhoto } from './photo-status';
import { useUploadDeclaredPhotos } from './use-upload-declared-photos';

/** Returns the photos of a saved item, followed by those that this device has yet to declare. */
export function useItemPhotos(
  receiptId: string,
  item: Pick<Item, 'id' | 'photos'>,
): AnnotatedPhoto[] {
  const undeclaredIds = useStore(
    usePhotoQueue().store,
    useShallow(({ pendingPhotos }) =>
      pendingPhotos
        .filter((photo) => photo.declaration?.itemId === item.id)
        .filter((photo) => !item.photos.some(({ id }) => id === photo.id))
        .map((photo) => photo.id),
    ),
  );

  useUploadDeclaredPhotos(receiptId, item.photos);

  return [
    ...item.photos.map((photo) => ({ ...photo, receiptId })),
    ...undeclaredIds.map((id) => ({ id, receiptId, isUploaded: false, annotations: [] })),
  ];
}
