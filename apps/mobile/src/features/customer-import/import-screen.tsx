import { useLingui } from '@lingui/react/macro';
import { CustomerFormScreen } from '../customers/form/customer-form-screen';
import { FileImport } from './file-import';
import { ImportIntroduction } from './import-introduction';
import { useImportFile } from './use-import-file';

export function ImportScreen() {
  const { t } = useLingui();
  const { file, pickFile } = useImportFile();
  return (
    <CustomerFormScreen title={t`Import customers`}>
      {file ? (
        <FileImport key={file.id} file={file} onPickFile={pickFile} />
      ) : (
        <ImportIntroduction onPickFile={pickFile} />
      )}
    </CustomerFormScreen>
  );
}
