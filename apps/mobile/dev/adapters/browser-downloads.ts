import { ApiError } from '@shoe-repair/contract/api-error';
import type { Downloads } from '../../src/adapters/downloads';

const fileNamesByUri = new Map<string, string>();

export function createDownloadLink(fileUri: string): HTMLAnchorElement {
  const fileName = fileNamesByUri.get(fileUri);
  return Object.assign(document.createElement('a'), {
    href: fileUri,
    download: fileName,
    textContent: fileName,
  });
}

export const browserDownloads: Downloads = {
  async downloadFile({ url, headers }, fileName) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) {
      throw new ApiError('networkUnavailable', `download of ${fileName} failed`);
    }
    const fileUri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(fileUri, fileName);
    return fileUri;
  },

  saveToGallery(imageUris) {
    imageUris.forEach((uri) => createDownloadLink(uri).click());
    return Promise.resolve('saved');
  },

  deleteDownloads() {
    fileNamesByUri.forEach((_fileName, fileUri) => URL.revokeObjectURL(fileUri));
    fileNamesByUri.clear();
    return Promise.resolve();
  },
};
