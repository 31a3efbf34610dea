import { t } from '@lingui/core/macro';

export function formatPhotoPosition(index: number, photoCount: number): string {
  const photoNumber = index + 1;
  return t`Photo ${photoNumber} of ${photoCount}`;
}
