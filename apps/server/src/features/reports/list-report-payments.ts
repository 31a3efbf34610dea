import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { listReportPaymentsEndpoint, ReportPayment } from '@shoe-repair/contract/reports';
import type { NotNull } from 'kysely';
import type { DatabaseTransaction } from '../../database/database.ts';
import { createPage, parseCursor, timeSortKeySchema } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { matchReportPayment } from './report-conditions.ts';

export async function listReportPayments(
  { transaction, business }: MemberContext,
  input: ParsedInput<typeof listReportPaymentsEndpoint>,
): Promise<Page<ReportPayment>> {
  const { kind, method, memberId, cursor, limit, ...range } = input;
  const previousSortKey = parseCursor(cursor, timeSortKeySchema);
  let query = selectReportPayments(transaction)
    .where(matchReportPayment(range, business.timeZone))
    // `and` skips the properties that are `undefined`.
    .where((builder) => builder.and({ kind, method, memberId }))
    .orderBy('paidAt', 'desc')
    .orderBy('payments.id', 'desc')
    .limit(limit + 1);
  if (previousSortKey) {
    query = query.where((builder) =>
      builder(builder.refTuple('paidAt', 'payments.id'), '<', builder.tuple(...previousSortKey)),
    );
  }
  return createPage(await query.execute(), limit, ({ paidAt, id }) => [paidAt, id]);
}

function selectReportPayments(transaction: DatabaseTransaction) {
  return transaction
    .selectFrom('payments')
    .innerJoin('members', 'members.id', 'payments.memberId')
    .innerJoin('receipts', 'receipts.id', 'payments.receiptId')
    .innerJoin('customers', 'customers.id', 'receipts.customerId')
    .select([
      'payments.id',
      'kind',
      'amount',
      'method',
      'paidAt',
      'memberId',
      'members.name as memberName',
      'receiptId',
      'receipts.number as receiptNumber',
      'customers.name as customerName',
    ])
    .$narrowType<{ receiptNumber: NotNull }>();
}
