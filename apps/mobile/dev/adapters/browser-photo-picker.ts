import type { PhotoPicker } from '../../src/adapters/photo-picker';
import { openFileDialog } from './open-file-dialog';

/** Storing `denied` under this key simulates a refused permission. */
const PERMISSION_KEY = 'preview.photoPermission';

/** Opens the browser's file dialog for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    if (localStorage.getItem(PERMISSION_KEY) === 'denied') {
      return { status: 'permissionDenied' };
    }
    const files = await openFileDialog({ accept: 'image/*', multiple: source === 'gallery' });
    const uris = files.map((file) => URL.createObjectURL(file));
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  },
};
