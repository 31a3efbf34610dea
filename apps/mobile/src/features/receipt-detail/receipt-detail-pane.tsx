import { useLingui } from '@lingui/react/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ReceiptDetail } from './receipt-detail';

/** The detail side of a `SplitLayout`. */
export function ReceiptDetailPane({ receiptId }: { receiptId: string | undefined }) {
  const { t } = useLingui();
  if (receiptId === undefined) {
    return (
      <Screen>
        <EmptyState
          icon={ReceiptText}
          title={t`No receipt selected`}
          message={t`A receipt's photos, payments and history appear here.`}
        />
      </Screen>
    );
  }
  return <ReceiptDetail key={receiptId} receiptId={receiptId} />;
}
