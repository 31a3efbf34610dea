import { router } from 'expo-router';

import { getSharePreviewHref } from '../sharing/get-share-preview-href';

export function openReadyPreview(receiptId: string): void {
  router.navigate(getSharePreviewHref([receiptId], 'ready'));
}
