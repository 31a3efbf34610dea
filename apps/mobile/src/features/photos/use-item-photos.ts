import type { Item } from '@shoe-repair/contract/receipt';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePhotoQueue } from './photo-queue-context';
import type { AnnotatedPhoto } from './photo-status';

/** Returns the photos of a saved item, followed by those that this device has yet to declare. */
export function useItemPhotos(
  receiptId: string,
  item: Pick<Item, 'id' | 'photos'>,
): AnnotatedPhoto[] {
  const photoQueue = usePhotoQueue();
  const undeclaredIds = useStore(
    photoQueue.store,
    useShallow(({ pendingPhotos }) =>
      pendingPhotos
        .filter((photo) => photo.declaration?.itemId === item.id)
        .filter((photo) => !item.photos.some(({ id }) => id === photo.id))
        .map((photo) => photo.id),
    ),
  );

  // When the response to a save is lost, only a later read shows that its photos were declared.
  useEffect(() => {
    const declaredIds = item.photos.map((photo) => photo.id);
    photoQueue.markDeclared(receiptId, declaredIds);
  }, [item.photos, photoQueue, receiptId]);

  return [
    ...item.photos.map((photo) => ({ ...photo, receiptId })),
    ...undeclaredIds.map((id) => ({ id, receiptId, isUploaded: false, annotations: [] })),
  ];
}
