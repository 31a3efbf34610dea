import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { getPickupWait } from '@shoe-repair/domain/pickup-wait';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { SaveButton } from '../../forms/save-button';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { Text } from '../../ui/text';
import { RowFooter } from './row-footer';
import { useOpenReminder } from './use-open-reminder';

export function ReminderRowFooter({ receipt }: { receipt: ReceiptSummary }) {
  const { timeZone } = useMembership().business;
  const wait = getPickupWait(receipt, useToday(), timeZone);
  if (!wait) {
    return null;
  }
  return (
    <RowFooter action={<ReminderButton receipt={receipt} />}>
      <Text variant="small" weight="medium" color={wait.isLong ? 'warning' : 'text'}>
        {formatWait(wait.daysSinceReady)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatLastMessage(wait.daysSinceMessage)}
      </Text>
    </RowFooter>
  );
}

function ReminderButton({ receipt }: { receipt: ReceiptSummary }) {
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

function formatWait(dayCount: number): string {
  return dayCount === 0
    ? t`Ready since today`
    : plural(dayCount, { one: 'Waiting # day', other: 'Waiting # days' });
}

function formatLastMessage(dayCount: number | null): string {
  if (dayCount === null) {
    return t`No pickup message yet`;
  }
  return dayCount === 0
    ? t`Message opened today`
    : plural(dayCount, { one: 'Message opened # day ago', other: 'Message opened # days ago' });
}
