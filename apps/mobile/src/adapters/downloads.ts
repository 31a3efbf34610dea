import type { ApiRequest } from '@shoe-repair/contract/api-client';
import { ApiError } from '@shoe-repair/contract/api-error';
import { randomUUID } from 'expo-crypto';
import { Asset, MediaLibrary } from 'expo-media-library';
import BlobUtil from 'react-native-blob-util';

const DEFAULT_TIMEOUT_MILLISECONDS = 20_000;

/** The FileProvider of react-native-share exposes the cache directory, not the files directory. */
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

/** Local copies of the images and workbooks that the server generates. */
export interface Downloads {
  /** Resolves to the URI of a new file named `fileName`. Rejects with an `ApiError`. */
  downloadFile: (
    request: ApiRequest,
    fileName: string,
    timeoutMilliseconds?: number,
  ) => Promise<string>;
  saveToGallery: (imageUris: string[]) => Promise<'saved' | 'permissionDenied'>;
  deleteDownloads: () => Promise<void>;
}

export const nativeDownloads: Downloads = {
  async downloadFile(
    { url, headers },
    fileName,
    timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
  ) {
    // A new directory keeps a download from replacing a file that another app is reading.
    const path = `${DOWNLOAD_DIRECTORY}/${randomUUID()}/${fileName}`;
    const response = await BlobUtil.config({ path, timeout: timeoutMilliseconds })
      .fetch('GET', url, headers)
      .catch((cause: unknown) => {
        throw new ApiError('networkUnavailable', `download of ${fileName} failed`, { cause });
      });
    const { status } = response.info();
    if (status !== 200) {
      throw new ApiError('invalidResponse', `download of ${fileName} has HTTP status ${status}`);
    }
    return `file://${path}`;
  },

  async saveToGallery(imageUris) {
    const isWriteOnly = true;
    const { granted } = await MediaLibrary.requestPermissions(isWriteOnly);
    if (!granted) {
      return 'permissionDenied';
    }
    for (const imageUri of imageUris) {
      await Asset.create(imageUri);
    }
    return 'saved';
  },

  async deleteDownloads() {
    if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) {
      await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
    }
  },
};
