import { useLingui } from '@lingui/react/macro';
import { ConfirmSheet } from '../ui/confirm-sheet';
import type { SheetVisibilityProps } from '../ui/sheet';

export function DiscardSheet(sheetProps: SheetVisibilityProps & { onConfirm: () => void }) {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t`Discard your changes?`}
      message={t`What you entered has not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      destructive
    />
  );
}
