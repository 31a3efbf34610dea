import { useState } from 'react';
import { useDependencies } from '../../app-dependencies';
import { ImportPreview } from './import-preview';
import { ImportProgress } from './import-progress';
import { useImportCustomers, useImportPreviewQuery, type ImportOptions } from './import-queries';
import { ImportResult } from './import-result';
import { ImportSettings } from './import-settings';
import { PickedFileCard } from './picked-file-card';
import { PreviewFallback } from './preview-fallback';
import type { ImportFile } from './use-import-file';

interface FileImportProps {
  file: ImportFile;
  onPickFile: () => Promise<void>;
}

/** The steps for one picked file: preview, progress and result. */
export function FileImport({ file, onPickFile }: FileImportProps) {
  const { generateId, haptics } = useDependencies();
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useImportPreviewQuery(file, options);
  const importCustomers = useImportCustomers(file, options);
  const preview = previewQuery.data;
  const fileCard = (
    <PickedFileCard fileName={file.name} preview={preview} onPickFile={onPickFile} />
  );

  if (importCustomers.isSuccess) {
    return <ImportResult result={importCustomers.data} />;
  }
  if (!preview) {
    return <PreviewFallback query={previewQuery} header={fileCard} onPickFile={onPickFile} />;
  }
  if (importCustomers.isPending) {
    return (
      <ImportProgress importId={importCustomers.variables} expectedCount={preview.createdCount} />
    );
  }
  return (
    <ImportPreview
      preview={preview}
      isUpdating={previewQuery.isFetching}
      onImport={() =>
        importCustomers.mutate(generateId(), { onSuccess: () => haptics.playConfirmation() })
      }
    >
      {fileCard}
      <ImportSettings preview={preview} options={options} onChange={setOptions} />
    </ImportPreview>
  );
}
