import type { PhotoPicker } from '../../src/adapters/photo-picker';

/** Opens the browser's file dialog for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: (source) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'gallery';
      input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
      input.addEventListener('change', () => {
        const uris = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
        resolve({ status: 'picked', uris });
      });
      input.click();
    }),
};
