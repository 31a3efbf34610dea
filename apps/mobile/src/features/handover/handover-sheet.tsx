import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { SaveButton } from '../../forms/save-button';
import { Banner } from '../../ui/banner';
import { Sheet } from '../../ui/sheet';
import { HandoverHeader } from './handover-header';
import { HandoverPaymentForm } from './handover-payment-form';
import { useHandOverReceipt } from './use-hand-over-receipt';

interface HandoverSheetProps {
  /** The receipt as it was when the sheet opened, or `null` while the sheet is closed. */
  receipt: ReceiptSummary | null;
  onClose: () => void;
}

export function HandoverSheet({ receipt, onClose }: HandoverSheetProps) {
  const { t } = useLingui();
  const handOver = useHandOverReceipt(onClose);
  return (
    <Sheet visible={receipt !== null} title={t`Hand over`} titleHidden onClose={onClose}>
      {receipt && <HandoverHeader receipt={receipt} />}
      {receipt && receipt.balance > 0 && (
        <HandoverPaymentForm
          balance={receipt.balance}
          pending={handOver.isPending}
          onSubmit={(handover) => handOver.mutate({ receipt, ...handover })}
        />
      )}
      {receipt?.balance === 0 && (
        <>
          <Banner tone="success" icon={CircleCheck} message={t`Nothing is left to pay.`} />
          <SaveButton
            label={t`Hand over`}
            pending={handOver.isPending}
            onPress={() => handOver.mutate({ receipt, tender: null, unpaidBalance: 0 })}
          />
        </>
      )}
    </Sheet>
  );
}
