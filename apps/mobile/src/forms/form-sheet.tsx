import type { ComponentProps } from 'react';
import { Sheet } from '../ui/sheet';
import { useDeferredConfirmation } from '../ui/use-deferred-confirmation';
import { DiscardSheet } from './discard-sheet';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedInput: boolean };

/** A sheet that asks before the backdrop, a drag or the back button discards its input. */
export function FormSheet({ hasUnsavedInput, onClose, children, ...sheetProps }: FormSheetProps) {
  const confirmation = useDeferredConfirmation(onClose);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedInput ? confirmation.openSheet : onClose}>
      {children}
      <DiscardSheet {...confirmation.sheetProps} />
    </Sheet>
  );
}
