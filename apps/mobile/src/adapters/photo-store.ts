import type { ApiRequest } from '@shoe-repair/contract/api-client';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MAX_EDGE_PIXELS,
} from '@shoe-repair/domain/photo-format';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Keeps photos on the device until they are uploaded. A URI is valid for the current launch only. */
export interface PhotoStore {
  /** Stores `sourceUri` as an upright, resized JPEG and returns its URI. Deletes the source. */
  importPhoto: (photoId: string, sourceUri: string) => Promise<string>;
  listPhotos: () => Promise<{ id: string; uri: string }[]>;
  /** `onProgress` receives values from 0 to 1. Rejects when no response arrives. */
  uploadPhoto: (
    photoId: string,
    request: ApiRequest,
    onProgress: (progress: number) => void,
  ) => Promise<{ status: number; body: string }>;
  deletePhoto: (photoId: string) => Promise<void>;
  deleteAllPhotos: () => Promise<void>;
}

const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

/** On Android, the picker returns a copy of a camera photo and leaves the original in the cache. */
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

export const nativePhotoStore: PhotoStore = {
  async importPhoto(photoId, sourceUri) {
    try {
      const encodedFile = new File(await encodeJpeg(sourceUri));
      const photoFile = getPhotoFile(photoId);
      getPhotoDirectory().create({ idempotent: true });
      await encodedFile.move(photoFile);
      return photoFile.uri;
    } finally {
      deleteIfExists(new File(sourceUri));
    }
  },

  async listPhotos() {
    const directory = getPhotoDirectory();
    const files = directory.exists ? directory.list() : [];
    return files.map(({ uri }) => ({ id: Paths.basename(uri, '.jpg'), uri }));
  },

  async uploadPhoto(photoId, { method, url, headers }, onProgress) {
    const response = await ReactNativeBlobUtil.config({ timeout: UPLOAD_TIMEOUT_MILLISECONDS })
      .fetch(method, url, headers, ReactNativeBlobUtil.wrap(getPhotoFile(photoId).uri))
      .uploadProgress((sentBytes, totalBytes) => onProgress(sentBytes / totalBytes));
    return { status: response.info().status, body: await response.text() };
  },

  async deletePhoto(photoId) {
    deleteIfExists(getPhotoFile(photoId));
  },

  async deleteAllPhotos() {
    deleteIfExists(getPhotoDirectory());
    deletePickerFiles();
  },
};

/** Must not run while the picker is open or a photo is being imported. */
export function deletePickerFiles(): void {
  Paths.cache
    .list()
    .filter(({ name }) => name.startsWith(PICKER_FILE_PREFIX))
    .forEach(deleteIfExists);
}

/** The system may purge the cache directory, but never the document directory. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'pending-photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Decoding applies the EXIF orientation, and the output has no metadata. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: PHOTO_MAX_EDGE_PIXELS,
    maxHeight: PHOTO_MAX_EDGE_PIXELS,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY_PERCENT / 100,
  });
  // Frees the native bitmap without waiting for garbage collection.
  context.release();
  image.release();
  return uri;
}
