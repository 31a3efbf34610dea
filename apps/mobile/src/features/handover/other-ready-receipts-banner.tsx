import { plural } from '@lingui/core/macro';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { formatList } from '../../i18n/format-list';
import { Banner } from '../../ui/banner';
import { useOtherReadyReceiptsQuery } from '../receipts/receipt-queries';

/** A hint that never blocks the handover: it renders nothing while loading and after an error. */
export function OtherReadyReceiptsBanner({ receiptId }: { receiptId: string }) {
  const receipts = useOtherReadyReceiptsQuery(receiptId).data?.data ?? [];
  const receiptCount = receipts.length;
  if (receiptCount === 0) {
    return null;
  }
  const receiptNumbers = formatList(
    receipts.map(({ number, rackLocation }) =>
      rackLocation ? `${number} (${rackLocation})` : String(number),
    ),
  );
  return (
    <Banner
      icon={ShoppingBag}
      message={plural(receiptCount, {
        one: `Also ready for this customer: receipt ${receiptNumbers}`,
        other: `Also ready for this customer: receipts ${receiptNumbers}`,
      })}
    />
  );
}
