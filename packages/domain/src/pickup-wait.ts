import { countDaysBetween, getCalendarDate, type CalendarDate } from './calendar-date.ts';
import type { ReceiptStatus } from './receipt-status.ts';

const LONG_WAIT_DAY_COUNT = 14;

interface WaitingReceipt {
  status: ReceiptStatus;
  readyAt: string | null;
  lastMessage: { openedAt: string } | null;
}

/** Counts calendar days in `timeZone`. Returns `null` unless the receipt is ready. */
export function getPickupWait(
  { status, readyAt, lastMessage }: WaitingReceipt,
  today: CalendarDate,
  timeZone: string,
) {
  if (status !== 'ready' || readyAt === null) {
    return null;
  }
  // `today` comes from the device's clock, which can be behind the server's.
  const countDaysSince = (timestamp: string) =>
    Math.max(0, countDaysBetween(getCalendarDate(new Date(timestamp), timeZone), today));
  const daysSinceReady = countDaysSince(readyAt);
  // A message from before `readyAt` did not tell the customer that the receipt is ready.
  const hasPickupMessage =
    lastMessage !== null && new Date(lastMessage.openedAt) >= new Date(readyAt);
  return {
    daysSinceReady,
    daysSinceMessage: hasPickupMessage ? countDaysSince(lastMessage.openedAt) : null,
    isLong: daysSinceReady >= LONG_WAIT_DAY_COUNT,
  };
}
