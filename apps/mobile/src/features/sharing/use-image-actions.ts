import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDependencies } from '../../app-dependencies';
import { showErrorToast, showSuccessToast } from '../../ui/toast';

/** Hands downloaded images to the system, and shows a toast if that fails. */
export function useImageActions() {
  const { t } = useLingui();
  const { shareSheet, downloads, urlOpener } = useDependencies();

  /** Resolves to whether the user chose an app. */
  async function shareImages(imageUris: string[], message?: string): Promise<boolean> {
    try {
      return (await shareSheet.openShareSheet({ message, imageUris })) === 'chosen';
    } catch {
      showErrorToast(t`Sharing did not work. Try again.`);
      return false;
    }
  }

  async function saveImages(imageUris: string[]): Promise<void> {
    const imageCount = imageUris.length;
    try {
      if ((await downloads.saveToGallery(imageUris)) === 'permissionDenied') {
        showErrorToast(t`To save images, allow this app to add to your photos.`, {
          label: t`Open Settings`,
          onPress: () => void urlOpener.openAppSettings(),
        });
        return;
      }
      showSuccessToast(plural(imageCount, { one: '# image saved', other: '# images saved' }));
    } catch {
      showErrorToast(t`The image could not be saved. Check the free space on this device.`);
    }
  }

  return { shareImages, saveImages };
}
