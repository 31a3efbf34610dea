import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MAX_EDGE_PIXELS,
} from '@shoe-repair/domain/photo-format';
import type { PhotoStore } from '../../src/adapters/photo-store';

const CACHE_NAME = 'pending-photos';

/** Keeps photos in Cache Storage, which survives a reload. */
export const browserPhotoStore: PhotoStore = {
  async importPhoto(photoId, sourceUri) {
    const jpeg = await encodeJpeg(sourceUri).finally(() => URL.revokeObjectURL(sourceUri));
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${photoId}`, new Response(jpeg));
    return URL.createObjectURL(jpeg);
  },

  async listPhotos() {
    const cache = await caches.open(CACHE_NAME);
    const photoIds = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return Promise.all(
      photoIds.map(async (id) => ({ id, uri: URL.createObjectURL(await readPhoto(id)) })),
    );
  },

  async uploadPhoto(photoId, { method, url, headers }, onProgress) {
    const jpeg = await readPhoto(photoId);
    // `fetch` does not report upload progress.
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`no response to the upload of photo ${photoId}`));
      request.send(jpeg);
    });
  },

  async deletePhoto(photoId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${photoId}`);
  },

  async deleteAllPhotos() {
    await caches.delete(CACHE_NAME);
  },
};

async function readPhoto(photoId: string): Promise<Blob> {
  const response = await caches.match(`/${photoId}`, { cacheName: CACHE_NAME });
  if (!response) {
    throw new Error(`photo ${photoId} is not in cache ${CACHE_NAME}`);
  }
  return response.blob();
}

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const source = await fetch(sourceUri);
  const bitmap = await createImageBitmap(await source.blob());
  const scale = Math.min(1, PHOTO_MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY_PERCENT / 100 });
}
