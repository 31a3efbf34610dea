import { createContext, use } from 'react';
import type { PhotoQueue } from './queue/create-photo-queue';

export const PhotoQueueContext = createContext<PhotoQueue | null>(null);

export function usePhotoQueue(): PhotoQueue {
  const photoQueue = use(PhotoQueueContext);
  if (!photoQueue) {
    throw new Error('usePhotoQueue requires a PhotoQueueProvider ancestor');
  }
  return photoQueue;
}
