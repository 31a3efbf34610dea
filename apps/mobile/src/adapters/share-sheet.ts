import { XLSX_CONTENT_TYPE } from '@shoe-repair/contract/exports';
import Share from 'react-native-share';

interface ShareContent {
  message?: string;
  /** Local PNG files, as `Downloads.downloadFile` returns them. */
  imageUris?: string[];
  /** A local XLSX file, shared instead of images. */
  workbookUri?: string;
}

export interface ShareSheet {
  /** Resolves to `chosen` once the user picks an app. Whether that app sends anything is unknown. */
  openShareSheet: (content: ShareContent) => Promise<'chosen' | 'dismissed'>;
}

export const nativeShareSheet: ShareSheet = {
  async openShareSheet({ message, ...files }) {
    const result = await Share.open({ message, ...getFileOptions(files), failOnCancel: false });
    return result.success ? 'chosen' : 'dismissed';
  },
};

function getFileOptions({ imageUris = [], workbookUri }: ShareContent) {
  if (workbookUri) {
    return { url: workbookUri, type: XLSX_CONTENT_TYPE };
  }
  if (imageUris.length === 0) {
    return {};
  }
  // On Android, `urls` sends ACTION_SEND_MULTIPLE, which many printer apps do not accept.
  const files = imageUris.length === 1 ? { url: imageUris[0] } : { urls: imageUris };
  return { ...files, type: 'image/png' };
}
