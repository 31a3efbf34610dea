import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { Sheet } from '../../ui/sheet';
import { HandoverForm } from './handover-form';
import { useHandOverReceipt } from './use-hand-over-receipt';

interface HandoverSheetProps {
  /** The receipt as it was when the sheet opened, or `null` while the sheet is closed. */
  receipt: ReceiptSummary | null;
  /** Preselects this item alone. */
  itemId?: string;
  onClose: () => void;
}

export function HandoverSheet({ receipt, itemId, onClose }: HandoverSheetProps) {
  const { t } = useLingui();
  const handOver = useHandOverReceipt((changedReceiptId) => {
    // A slow response can arrive after the sheet was reopened for another receipt.
    if (changedReceiptId === receipt?.id) {
      onClose();
    }
  });
  return (
    <Sheet visible={receipt !== null} title={t`Hand over`} titleHidden onClose={onClose}>
      {receipt && (
        <HandoverForm
          receipt={receipt}
          initialItemId={itemId}
          pending={handOver.isPending}
          onSubmit={(handover, itemIds) => handOver.mutate({ receipt, itemIds, ...handover })}
        />
      )}
    </Sheet>
  );
}
