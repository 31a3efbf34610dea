import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_ITEM } from '@shoe-repair/domain/limits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { PickerSource } from '../../adapters/photo-picker';
import { useDependencies } from '../../app-dependencies';
import { ActionSheet } from '../../ui/action-sheet';
import { showErrorToast } from '../../ui/toast';
import { PhotoPermissionSheet } from './photo-permission-sheet';

/** Picks photos for an item that already has `photoCount`. The caller renders `pickerSheets`. */
export function usePhotoPicker(photoCount: number, onPicked: (uris: string[]) => void) {
  const { t } = useLingui();
  const { photoPicker } = useDependencies();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PickerSource | null>(null);
  const remainingCount = MAX_PHOTOS_PER_ITEM - photoCount;

  function openPicker() {
    if (remainingCount > 0) {
      setIsSourceSheetVisible(true);
    } else {
      showPhotoLimitToast();
    }
  }

  function acceptPhotos(uris: string[]) {
    // Android's document picker, the fallback on older devices, ignores the selection limit.
    if (uris.length > remainingCount) {
      showPhotoLimitToast();
    }
    onPicked(uris.slice(0, remainingCount));
  }

  async function pickPhotos(source: PickerSource) {
    const result = await photoPicker.pickPhotos(source, remainingCount);
    switch (result.status) {
      case 'picked':
        return acceptPhotos(result.uris);
      case 'permissionDenied':
        return setDeniedSource(source);
      case 'cameraUnavailable':
        return showErrorToast(t`The camera is not available. Choose a photo from the gallery.`);
      case 'failed':
        return showErrorToast(t`The photo could not be added. Try again.`);
      case 'cancelled':
        return;
    }
  }

  const pickerSheets = (
    <>
      <ActionSheet
        visible={isSourceSheetVisible}
        title={t`Add photo`}
        actions={[
          { label: t`Take a photo`, icon: Camera, onPress: () => pickPhotos('camera') },
          { label: t`Choose from gallery`, icon: Images, onPress: () => pickPhotos('gallery') },
        ]}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      <PhotoPermissionSheet deniedSource={deniedSource} onClose={() => setDeniedSource(null)} />
    </>
  );
  return { openPicker, pickerSheets };
}

function showPhotoLimitToast(): void {
  const maxCount = MAX_PHOTOS_PER_ITEM;
  showErrorToast(
    plural(maxCount, {
      one: 'An item can have up to # photo.',
      other: 'An item can have up to # photos.',
    }),
  );
}
