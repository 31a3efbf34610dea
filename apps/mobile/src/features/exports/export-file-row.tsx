import { useLingui } from '@lingui/react/macro';
import type { ExportKind } from '@shoe-repair/contract/exports';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import { useIsOffline } from '../../api/use-is-offline';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useShareExport } from './use-share-export';

interface ExportFileRowProps {
  kind: ExportKind;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function ExportFileRow({ kind, icon, title, subtitle }: ExportFileRowProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const { shareExport, isPending, isOtherExportPending } = useShareExport(kind);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={isPending ? t`Preparing the file…` : subtitle}
      trailing={
        <IconButton
          icon={Download}
          label={t({
            message: `Export: ${title}`,
            comment: 'A button. title is Customers, Receipts or Payments',
          })}
          pending={isPending}
          disabled={isOffline || isOtherExportPending}
          onPress={shareExport}
        />
      }
    />
  );
}
