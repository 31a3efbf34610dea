import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from './button';
import { Sheet, type SheetVisibilityProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that a failed request can be retried. */
  onConfirm: () => unknown;
  destructive?: boolean;
  pending?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  pending,
  disabled,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            pending={pending}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t`Cancel`}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
