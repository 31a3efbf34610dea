import type { ReceiptFilter } from '@shoe-repair/contract/receipts';
import { getCalendarDate } from '@shoe-repair/domain/calendar-date';
import { ACTIVE_STATUSES } from '@shoe-repair/domain/receipt-status';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database.ts';
import type { MemberContext } from '../../http/context.ts';

const builder = expressionBuilder<Tables, 'receipts'>();

/** The SQL condition under which a row of `receipts` belongs to the list `filter`. */
export function matchReceiptFilter(
  { business, currentTime }: MemberContext,
  filter: ReceiptFilter,
): Expression<SqlBool> {
  const today = getCalendarDate(currentTime, business.timeZone);
  switch (filter) {
    case 'all':
      return builder.lit(true);
    case 'dueToday':
      return builder('status', 'in', ACTIVE_STATUSES).and('pickupDate', '=', today);
    case 'overdue':
      return builder('status', 'in', ACTIVE_STATUSES).and('pickupDate', '<', today);
    case 'overdueOpen':
      return builder('status', '=', 'open').and('pickupDate', '<', today);
    case 'overdueReady':
      return builder('status', '=', 'ready').and('pickupDate', '<', today);
    default:
      return builder('status', '=', filter);
  }
}
