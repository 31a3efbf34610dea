// Each total and the list behind it share one of these conditions, so the rows add up to the total.
// Dates become instants in Node, because PostgreSQL may lack a time zone alias that ICU accepts.
import { getTimeRange, type DateRange } from '@shoe-repair/domain/date-range';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database.ts';

const builder = expressionBuilder<Tables, 'customers' | 'payments' | 'receipts'>();

export function matchReportPayment(range: DateRange, timeZone: string): Expression<SqlBool> {
  return builder('payments.voidedAt', 'is', null).and(
    matchTimeRange('payments.paidAt', range, timeZone),
  );
}

export function matchReportReceipt({ startDate, endDate }: DateRange): Expression<SqlBool> {
  return builder
    .between('receipts.orderDate', startDate, endDate)
    .and('receipts.status', 'not in', ['draft', 'cancelled']);
}

export function matchReceivable(): Expression<SqlBool> {
  return builder('receipts.balance', '>', 0);
}

export function matchNewCustomer(range: DateRange, timeZone: string): Expression<SqlBool> {
  return builder('customers.isImported', '=', false).and(
    matchTimeRange('customers.createdAt', range, timeZone),
  );
}

function matchTimeRange(
  column: 'payments.paidAt' | 'customers.createdAt',
  range: DateRange,
  timeZone: string,
): Expression<SqlBool> {
  const { startTime, endTime } = getTimeRange(range, timeZone);
  return builder(column, '>=', startTime.toISOString()).and(column, '<', endTime.toISOString());
}
