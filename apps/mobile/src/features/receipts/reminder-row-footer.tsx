import { plural, t } from '@lingui/core/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { getPickupWait } from '@shoe-repair/domain/pickup-wait';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { Text } from '../../ui/text';
import { ReminderButton } from './reminder-button';
import { RowFooter } from './row-footer';

export function ReminderRowFooter({ receipt }: { receipt: ReceiptSummary }) {
  const { timeZone } = useMembership().business;
  const wait = getPickupWait(receipt, useToday(), timeZone);
  if (!wait) {
    return null;
  }
  return (
    <RowFooter action={!receipt.customer.isErased && <ReminderButton receipt={receipt} />}>
      <Text variant="small" weight="medium" color={wait.isLong ? 'warning' : 'text'}>
        {formatWait(wait.daysSinceReady)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatLastMessage(wait.daysSinceMessage)}
      </Text>
    </RowFooter>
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
