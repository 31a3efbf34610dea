import { File } from 'expo-file-system';

export interface PickedFile {
  /** Empty if the system does not reveal the name. */
  name: string;
  byteCount: number;
  readContent: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** `File.name` is the last segment of the URI, which on Android can be an opaque document id. */
const FILE_NAME_PATTERN = /[^:/]+\.[a-z]{2,7}$/i;

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No `mimeTypes`: Android providers report CSV under many types, and would disable the file.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) {
      return null;
    }
    return {
      name: FILE_NAME_PATTERN.exec(file.name)?.[0] ?? '',
      byteCount: file.size,
      readContent: () => file.bytes(),
    };
  },
};
