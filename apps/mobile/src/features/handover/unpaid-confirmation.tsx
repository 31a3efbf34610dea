import { useLingui } from '@lingui/react/macro';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { SaveButton } from '../../forms/save-button';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { Handover } from './use-hand-over-receipt';

interface UnpaidConfirmationProps {
  handover: Handover;
  pending: boolean;
  disabled: boolean;
  onConfirm: () => void;
  onBack: () => void;
}

export function UnpaidConfirmation({
  handover,
  pending,
  disabled,
  onConfirm,
  onBack,
}: UnpaidConfirmationProps) {
  const { t } = useLingui();
  const format = useFormat();
  const balance = format.formatAmount(handover.unpaidBalance);
  const amount = handover.tender && format.formatAmount(handover.tender.amount);
  return (
    <>
      <EmptyState
        icon={HandCoins}
        tone="warning"
        title={t`Hand over with ${balance} unpaid?`}
        message={
          amount
            ? t`You take ${amount} now. The rest stays owed on this receipt.`
            : t`It stays owed on this receipt, and you can add the payment later.`
        }
      />
      <SaveButton
        label={t`Yes, hand over`}
        pending={pending}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={t`Back to payment`} variant="secondary" disabled={pending} onPress={onBack} />
    </>
  );
}
