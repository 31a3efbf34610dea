import { z } from 'zod';
import type { AppDependencies } from '../../../app-dependencies';
import { readStoredJson } from '../../../storage/stored-json';
import { QUEUED_STATE, type PendingPhoto, type PendingPhotoList } from './pending-photo-list';

const STORAGE_KEY = 'pendingPhotos';

/** Applies to the photos of a form that was open when the app ended, or whose save failed. */
const UNATTACHED_PHOTO_LIFETIME_MILLISECONDS = 30 * 24 * 60 * 60_000;

// URIs are not stored, because the path of the iOS app container changes between launches.
const recordsSchema = z.array(
  z.object({
    id: z.string(),
    createdAt: z.number(),
    receiptId: z.string().nullable(),
    declaration: z.object({ eventId: z.string(), itemId: z.string() }).nullable(),
  }),
);

/** Returns the pending photos of the previous launch, and deletes every other stored file. */
export async function restorePendingPhotos({
  keyValueStorage,
  photoStore,
  getCurrentTime,
}: AppDependencies): Promise<PendingPhoto[]> {
  const [records, files] = await Promise.all([
    readStoredJson(keyValueStorage, STORAGE_KEY, recordsSchema),
    photoStore.listPhotos(),
  ]);
  const minCreatedAt = getCurrentTime().getTime() - UNATTACHED_PHOTO_LIFETIME_MILLISECONDS;
  const photos = (records ?? [])
    .filter((record) => record.receiptId !== null || record.createdAt >= minCreatedAt)
    .flatMap((record) => {
      const file = files.find(({ id }) => id === record.id);
      return file ? { ...record, ...QUEUED_STATE, uri: file.uri } : [];
    });

  const orphanedFiles = files.filter((file) => !photos.some(({ id }) => id === file.id));
  orphanedFiles.forEach((file) => void photoStore.deletePhoto(file.id));
  return photos;
}

/** Writes `photoList` to storage on each change until `signal` aborts. */
export function persistPendingPhotos(
  { keyValueStorage }: AppDependencies,
  photoList: PendingPhotoList,
  signal: AbortSignal,
): void {
  let storedJson = '[]';
  const unsubscribe = photoList.store.subscribe(({ pendingPhotos }) => {
    // Parsing omits the upload state, so a progress event causes no write.
    const json = JSON.stringify(recordsSchema.parse(pendingPhotos));
    if (json !== storedJson) {
      storedJson = json;
      void keyValueStorage.setItem(STORAGE_KEY, json);
    }
  });
  signal.addEventListener('abort', unsubscribe);
}
