import { useLingui } from '@lingui/react/macro';
import { MAX_IMPORT_BYTES } from '@shoe-repair/domain/limits';
import { useState } from 'react';
import { useDependencies } from '../../app-dependencies';
import { showErrorToast } from '../../ui/toast';
import { useDescribeFileError } from './use-describe-file-error';

export interface ImportFile {
  /** Differs for each pick, because a file can change between picks. */
  id: string;
  name: string;
  content: Uint8Array;
}

/** A cancelled or failed pick keeps the previous `file`. */
export function useImportFile() {
  const { t } = useLingui();
  const { filePicker, generateId } = useDependencies();
  const describeFileError = useDescribeFileError();
  const [file, setFile] = useState<ImportFile | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await filePicker.pickFile();
      if (pickedFile && pickedFile.byteCount > MAX_IMPORT_BYTES) {
        showErrorToast(describeFileError({ reason: 'tooLarge' }));
      } else if (pickedFile) {
        setFile({
          id: generateId(),
          name: pickedFile.name,
          content: await pickedFile.readContent(),
        });
      }
    } catch {
      showErrorToast(t`That file could not be opened. Save it to this device and try again.`);
    }
  }

  return { file, pickFile };
}
