import type { Business } from '@shoe-repair/contract/businesses';
import type { MessageKind } from '@shoe-repair/contract/customer-messages';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { hasItemAwaitingPickup } from '@shoe-repair/domain/item-status';
import { sumAmounts } from '@shoe-repair/domain/money';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { createBusinessFormat, type BusinessFormat } from '../../business-format.ts';
import { describePartialProgress } from '../receipt-images/describe-partial-progress.ts';

interface LinkedReceipt extends ReceiptSummary {
  statusUrl: string;
}

interface MessageContent {
  kind: MessageKind;
  customerName: string;
  receipts: LinkedReceipt[];
}

/** Every sentence has its own line, because languages differ in how they separate sentences. */
export function composeMessage(business: Business, content: MessageContent): string {
  const format = createBusinessFormat(business);
  const { receipts } = content;
  const isBatch = receipts.length > 1;
  const hasCustomerName = !receipts.some((receipt) => receipt.customer.isErased);
  const paragraphs = [
    hasCustomerName && composeGreeting(format, content),
    ...receipts.map((receipt) => composeReceiptParagraph(format, receipt)),
    isBatch && describeBatchBalance(format, receipts),
    composeSignature(format, business),
  ];
  return paragraphs.filter(Boolean).join(isBatch ? '\n\n' : '\n');
}

function composeGreeting(
  { i18n }: BusinessFormat,
  { kind, customerName, receipts }: MessageContent,
): string {
  const values = { customerName, receiptCount: receipts.length };
  // Another member may have reopened or handed over a receipt since it was marked ready.
  const areAllReady = receipts.every((receipt) => receipt.status === 'ready');
  if (kind === 'reminder' && areAllReady) {
    return i18n._(
      '{receiptCount, plural, one {Hello {customerName}, a friendly reminder that your repair is waiting for you.} other {Hello {customerName}, a friendly reminder that your repairs are waiting for you.}}',
      values,
    );
  }
  if (kind === 'ready' && areAllReady) {
    return i18n._(
      '{receiptCount, plural, one {Hello {customerName}, your repair is ready.} other {Hello {customerName}, your repairs are ready.}}',
      values,
    );
  }
  if (kind !== 'receipt' && receipts.some(hasItemAwaitingPickup)) {
    return i18n._('Hello {customerName}, part of your order is ready.', values);
  }
  return i18n._(
    '{receiptCount, plural, one {Hello {customerName}, here is your receipt.} other {Hello {customerName}, here are your receipts.}}',
    values,
  );
}

function composeReceiptParagraph(format: BusinessFormat, receipt: LinkedReceipt): string {
  const { i18n } = format;
  const lines = [
    describeStatus(format, receipt),
    ...describePartialProgress(format, receipt),
    describeBalance(format, receipt),
    isActiveStatus(receipt.status) &&
      i18n._('Follow your repair: {url}', { url: receipt.statusUrl }),
  ];
  return lines.filter(Boolean).join('\n');
}

function describeStatus(format: BusinessFormat, receipt: ReceiptSummary): string {
  const { i18n, formatDate, formatTimestampDate } = format;
  const values = {
    receiptNumber: String(receipt.number),
    pickupDate: receipt.handedOverAt
      ? formatTimestampDate(receipt.handedOverAt, 'longWeekdayDayMonth')
      : formatDate(receipt.pickupDate, 'longWeekdayDayMonth'),
  };
  switch (receipt.status) {
    case 'open':
      return i18n._('Pickup for number {receiptNumber} is on {pickupDate}.', values);
    case 'ready':
      return i18n._('Number {receiptNumber}, due on {pickupDate}, can be picked up now.', values);
    case 'handedOver':
      return i18n._('Number {receiptNumber} was picked up on {pickupDate}.', values);
    case 'cancelled':
      return i18n._('Number {receiptNumber}, due on {pickupDate}, has been cancelled.', values);
  }
}

function describeBalance({ i18n, formatAmount }: BusinessFormat, receipt: ReceiptSummary): string {
  return receipt.balance > 0
    ? i18n._('{balance} is left to pay.', { balance: formatAmount(receipt.balance) })
    : i18n._('Nothing is left to pay.');
}

function describeBatchBalance(
  { i18n, formatAmount }: BusinessFormat,
  receipts: ReceiptSummary[],
): string | null {
  const balance = sumAmounts(receipts.map((receipt) => receipt.balance));
  return balance > 0
    ? i18n._('In total, {balance} is left to pay.', { balance: formatAmount(balance) })
    : null;
}

function composeSignature({ formatPhone }: BusinessFormat, { name, phone }: Business): string {
  return phone ? `${name}\n${formatPhone(phone)}` : name;
}
