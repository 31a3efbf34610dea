import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { SaveButton } from '../../forms/save-button';
import { useOpenReminder } from './use-open-reminder';

export function ReminderButton({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const openReminder = useOpenReminder();
  const receiptNumber = receipt.number;
  return (
    <SaveButton
      compact
      variant="secondary"
      icon={BellRing}
      label={t({ message: 'Remind', comment: 'Opens a pickup reminder for the customer' })}
      aria-label={t`Remind: receipt ${receiptNumber}`}
      pending={openReminder.isPending}
      onPress={() => openReminder.mutate(receipt)}
    />
  );
}
