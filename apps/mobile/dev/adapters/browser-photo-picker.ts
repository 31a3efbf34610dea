import type { PhotoPicker, PickerResult } from '../../src/adapters/photo-picker';

/** Storing `denied` under this key simulates a refused permission. */
const PERMISSION_KEY = 'preview.photoPermission';

/** Opens the browser's file dialog for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    if (localStorage.getItem(PERMISSION_KEY) === 'denied') {
      return { status: 'permissionDenied' };
    }
    return openFileDialog({ multiple: source === 'gallery' });
  },
};

function openFileDialog({ multiple }: { multiple: boolean }): Promise<PickerResult> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const uris = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
      resolve({ status: 'picked', uris });
    });
    input.click();
  });
}
