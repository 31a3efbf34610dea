import type { Photo } from '@shoe-repair/contract/receipt';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { usePhotoQueue } from './photo-queue-context';

/**
 * Starts the upload of those `declaredPhotos` that the queue still holds as undeclared. When the
 * response to a save is lost, only a later read shows that the server has declared its photos.
 */
export function useUploadDeclaredPhotos(
  receiptId: string,
  declaredPhotos: Pick<Photo, 'id'>[],
): void {
  const photoQueue = usePhotoQueue();
  const photoIds = useStore(
    photoQueue.store,
    useShallow(({ pendingPhotos }) =>
      pendingPhotos
        .filter((photo) => photo.receiptId === null || photo.declaration !== null)
        .filter((photo) => declaredPhotos.some(({ id }) => id === photo.id))
        .map((photo) => photo.id),
    ),
  );

  useEffect(() => {
    if (photoIds.length > 0) {
      photoQueue.markDeclared(receiptId, photoIds);
    }
  }, [photoIds, photoQueue, receiptId]);
}
