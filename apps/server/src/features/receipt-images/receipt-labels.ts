import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isActiveStatus, type ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { BusinessFormat } from '../../business-format.ts';

export function getStatusLabel({ i18n }: BusinessFormat, status: ReceiptStatus): string {
  const labels: Record<ReceiptStatus, string> = {
    open: i18n._('In the workshop'),
    ready: i18n._('Ready for pickup'),
    handedOver: i18n._('Picked up'),
    cancelled: i18n._('Cancelled'),
  };
  return labels[status];
}

export function getPickupLabel(
  { i18n, formatDate, formatTimestampDate }: BusinessFormat,
  { pickupDate, handedOverAt }: Pick<ReceiptSummary, 'pickupDate' | 'handedOverAt'>,
): string {
  return handedOverAt
    ? i18n._('Picked up {date}', { date: formatTimestampDate(handedOverAt, 'weekdayDayMonth') })
    : i18n._('Pickup {date}', { date: formatDate(pickupDate, 'weekdayDayMonth') });
}

export function getBalanceLabel(
  { i18n }: BusinessFormat,
  { status, balance }: Pick<ReceiptSummary, 'status' | 'balance'>,
): string {
  if (balance === 0) {
    return i18n._('Nothing left to pay');
  }
  return isActiveStatus(status) ? i18n._('To pay at pickup') : i18n._('Still to pay');
}
