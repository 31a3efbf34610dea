import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { canEditReceipt } from '@shoe-repair/domain/receipt-status';
import { Banner } from '../../ui/banner';

interface EditNoticeProps {
  receipt: Receipt;
  /** `false` if the form raises the price of a handed-over item. */
  arePricesAllowed: boolean;
  /** Whether the last save was stale, and the form now also holds the other changes. */
  isMerged?: boolean;
}

/** Explains why an edit cannot be saved or was not saved. */
export function EditNotice({ receipt, arePricesAllowed, isMerged }: EditNoticeProps) {
  const { t } = useLingui();
  if (!canEditReceipt(receipt.status)) {
    return (
      <Banner tone="danger" message={t`This receipt was cancelled, so it cannot be changed.`} />
    );
  }
  if (!arePricesAllowed) {
    return <Banner tone="danger" message={t`After handover, the price can only be lowered.`} />;
  }
  if (isMerged) {
    return (
      <Banner
        tone="warning"
        title={t`This receipt changed in the meantime.`}
        message={t`The form now shows those changes together with yours. Check it and save again.`}
      />
    );
  }
  return null;
}
