import { useLingui } from '@lingui/react/macro';
import { getExportEndpoint, type ExportKind } from '@shoe-repair/contract/exports';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { useToday } from '../../i18n/use-today';
import { showErrorToast } from '../../ui/toast';

const MUTATION_KEY = ['export'];
/** The server responds only after it has written the whole file. */
const EXPORT_TIMEOUT_MILLISECONDS = 180_000;

export function useShareExport(kind: ExportKind) {
  const { t } = useLingui();
  const { buildRequest } = useApi();
  const { downloads, shareSheet } = useDependencies();
  const fileName = `${kind}-${useToday()}.xlsx`;
  const pendingCount = useIsMutating({ mutationKey: MUTATION_KEY });
  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () =>
      downloads.downloadFile(
        buildRequest(getExportEndpoint, { kind }),
        fileName,
        EXPORT_TIMEOUT_MILLISECONDS,
      ),
  });

  function openShareSheet(workbookUri: string) {
    shareSheet
      .openShareSheet({ workbookUri })
      .catch(() => showErrorToast(t`Sharing did not work. Try again.`));
  }

  return {
    // A callback passed to `mutate` does not run after the user has left the screen.
    shareExport: () => mutate(undefined, { onSuccess: openShareSheet }),
    isPending,
    // The system presents one share sheet at a time.
    isOtherExportPending: pendingCount > 0 && !isPending,
  };
}
