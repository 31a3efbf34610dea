import type { Language } from '@shoe-repair/domain/language';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { createBusinessFormat, type BusinessFormat } from '../../business-format.ts';
import { createI18n } from '../../i18n.ts';
import { describePartialProgress } from '../receipt-images/describe-partial-progress.ts';
import {
  getBalanceLabel,
  getPickupLabel,
  getStatusLabel,
} from '../receipt-images/receipt-labels.ts';
import type { PublicReceipt } from './find-public-receipt.ts';

const APPEARANCE_BY_STATUS = {
  open: { icon: 'clock', tone: 'info' },
  ready: { icon: 'check', tone: 'success' },
  handedOver: { icon: 'check', tone: 'neutral' },
  cancelled: { icon: 'alert', tone: 'danger' },
};

/** Returns the values for the `status-page` template. */
export function buildStatusPage(receipt: PublicReceipt) {
  const { business, status } = receipt;
  const format = createBusinessFormat(business);
  const { i18n } = format;
  const receiptNumber = String(receipt.number);
  return {
    ...APPEARANCE_BY_STATUS[status],
    title: i18n._('Receipt {receiptNumber} from {businessName}', {
      receiptNumber,
      businessName: business.name,
    }),
    business,
    receiptNumber,
    statusLabel: getStatusLabel(format, status),
    partialProgress: describePartialProgress(format, receipt),
    pickupLabel: isActiveStatus(status) ? getPickupLabel(format, receipt) : null,
    steps: status === 'cancelled' ? null : buildSteps(format, receipt),
    balanceLabel: getBalanceLabel(format, receipt),
    balance: format.formatAmount(receipt.balance),
    callLabel:
      business.phone && i18n._('Call {phone}', { phone: format.formatPhone(business.phone) }),
  };
}

/** Returns the values for the `message-page` template. */
export function buildExpiredPage(language: Language) {
  const i18n = createI18n(language);
  return {
    icon: 'clock',
    tone: 'neutral',
    title: i18n._('This link has expired'),
    message: i18n._('If you have a question about this repair, please contact the shop.'),
  };
}

/** A step's `date` is `null` until the receipt reaches that step. */
function buildSteps(format: BusinessFormat, receipt: PublicReceipt) {
  const { i18n, formatDate, formatTimestampDate } = format;
  const formatStepDate = (timestamp: string | null) =>
    timestamp && formatTimestampDate(timestamp, 'weekdayDayMonth');
  return [
    { label: i18n._('Dropped off'), date: formatDate(receipt.orderDate, 'weekdayDayMonth') },
    { label: getStatusLabel(format, 'ready'), date: formatStepDate(receipt.readyAt) },
    { label: getStatusLabel(format, 'handedOver'), date: formatStepDate(receipt.handedOverAt) },
  ];
}
