import type { FilePicker } from '../../src/adapters/file-picker';
import { openFileDialog } from './open-file-dialog';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const [file] = await openFileDialog();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readContent: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
