import { useLingui } from '@lingui/react/macro';
import type { CustomerImport } from '@shoe-repair/contract/customer-import';

export function useRowCategories(preview: CustomerImport) {
  const { t } = useLingui();
  return [
    {
      key: 'created',
      label: t({ message: 'New', context: 'rows of an imported file' }),
      emptyTitle: t`No new customers in this file`,
      rows: preview.createdRows,
      rowCount: preview.createdCount,
    },
    {
      key: 'existing',
      label: t({
        message: 'Known',
        context: 'rows of an imported file',
        comment: 'Already in the customer list',
      }),
      emptyTitle: t`Nobody in this file is a customer yet`,
      rows: preview.existingRows,
      rowCount: preview.existingCount,
    },
    {
      key: 'rejected',
      label: t({ message: 'Rejected', context: 'rows of an imported file' }),
      emptyTitle: t`Every row can be read`,
      rows: preview.rejectedRows,
      rowCount: preview.rejectedRows.length,
    },
  ] as const;
}
