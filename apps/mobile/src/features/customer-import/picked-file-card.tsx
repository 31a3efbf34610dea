import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CustomerImport } from '@shoe-repair/contract/customer-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { IconButton } from '../../ui/icon-button';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

interface PickedFileCardProps {
  fileName: string;
  preview: CustomerImport | undefined;
  onPickFile: () => Promise<void>;
}

export function PickedFileCard({ fileName, preview, onPickFile }: PickedFileCardProps) {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={FileSpreadsheet} tone="accent" />}
        title={fileName || t`Your file`}
        subtitle={preview && formatRowCount(preview)}
        trailing={<IconButton icon={FolderOpen} label={t`Change file`} onPress={onPickFile} />}
      />
    </RowGroup>
  );
}

function formatRowCount({ createdCount, existingCount, rejectedRows }: CustomerImport): string {
  const rowCount = createdCount + existingCount + rejectedRows.length;
  return plural(rowCount, { one: '# row', other: '# rows' });
}
