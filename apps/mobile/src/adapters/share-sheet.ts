import Share from 'react-native-share';

interface ShareContent {
  message?: string;
  /** Local PNG files, as `ImageFiles.downloadImage` returns them. */
  imageUris?: string[];
}

export interface ShareSheet {
  /** Resolves to `chosen` once the user picks an app. Whether that app sends anything is unknown. */
  openShareSheet: (content: ShareContent) => Promise<'chosen' | 'dismissed'>;
}

export const nativeShareSheet: ShareSheet = {
  async openShareSheet({ message, imageUris = [] }) {
    const result = await Share.open({ message, ...getFileOptions(imageUris), failOnCancel: false });
    return result.success ? 'chosen' : 'dismissed';
  },
};

function getFileOptions(imageUris: string[]) {
  if (imageUris.length === 0) {
    return {};
  }
  // On Android, `urls` sends ACTION_SEND_MULTIPLE, which many printer apps do not accept.
  const files = imageUris.length === 1 ? { url: imageUris[0] } : { urls: imageUris };
  return { ...files, type: 'image/png' };
}
