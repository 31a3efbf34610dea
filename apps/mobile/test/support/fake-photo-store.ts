import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorCode } from '@shoe-repair/contract/api-error';

export const UNREADABLE_PHOTO_URI = 'file:///picker/unreadable.heic';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'fake-photo-store-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** A `PhotoStore` on local files. A file's content is its source URI, which identifies it in tests. */
export function createFakePhotoStore() {
  const directory = mkdtempSync(path.join(rootDirectory, 'device-'));
  const getPath = (photoId: string) => path.join(directory, photoId);
  const readSourceUri = (photoId: string) => readFileSync(getPath(photoId), 'utf8');
  const uploadHandlers = new Map();
  const uploadRequests = [];

  return {
    async importPhoto(photoId: string, sourceUri: string) {
      if (sourceUri === UNREADABLE_PHOTO_URI) {
        throw new Error(`cannot decode ${sourceUri}`);
      }
      writeFileSync(getPath(photoId), sourceUri);
      return `file://${getPath(photoId)}`;
    },
    listPhotos: async () =>
      readdirSync(directory).map((id) => ({ id, uri: `file://${getPath(id)}` })),
    async uploadPhoto(photoId: string, request, onProgress) {
      const sourceUri = readSourceUri(photoId);
      uploadRequests.push({ sourceUri, ...request });
      return uploadHandlers.get(sourceUri)?.(onProgress) ?? { status: 200, body: '{}' };
    },
    deletePhoto: async (photoId: string) => rmSync(getPath(photoId), { force: true }),
    async deleteAllPhotos() {
      rmSync(directory, { recursive: true });
      mkdirSync(directory);
    },

    /** Every attempt, oldest first. */
    uploadRequests,
    getStoredSourceUris: () => readdirSync(directory).map(readSourceUri).sort(),
    /** Uploads of `sourceUri` fail without a response. */
    abortUploads(sourceUri: string) {
      uploadHandlers.set(sourceUri, () => Promise.reject(new Error('connection reset')));
    },
    rejectUploads(sourceUri: string, code: ApiErrorCode) {
      const body = JSON.stringify({ code, message: code, details: {} });
      this.respondToUploads(sourceUri, { status: HTTP_STATUS_BY_ERROR_CODE[code], body });
    },
    respondToUploads(sourceUri: string, response) {
      uploadHandlers.set(sourceUri, () => response);
    },
    /** Uploads of `sourceUri` report `progress` and stay pending. */
    suspendUploads(sourceUri: string, progress = 0) {
      uploadHandlers.set(sourceUri, (onProgress) => new Promise(() => onProgress(progress)));
    },
    restoreUploads: () => uploadHandlers.clear(),
  };
}
