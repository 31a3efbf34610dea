import { ApiError } from '@shoe-repair/contract/api-error';
import type { ImageFiles } from '../../src/adapters/image-files';

const fileNamesByUri = new Map<string, string>();

export const browserImageFiles: ImageFiles = {
  async downloadImage({ url, headers }, fileName) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) {
      throw new ApiError('networkUnavailable', `download of ${fileName} failed`);
    }
    const imageUri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(imageUri, fileName);
    return imageUri;
  },

  saveToGallery(imageUris) {
    for (const href of imageUris) {
      const download = fileNamesByUri.get(href);
      Object.assign(document.createElement('a'), { href, download }).click();
    }
    return Promise.resolve('saved');
  },

  deleteDownloads() {
    fileNamesByUri.forEach((_fileName, imageUri) => URL.revokeObjectURL(imageUri));
    fileNamesByUri.clear();
    return Promise.resolve();
  },
};
