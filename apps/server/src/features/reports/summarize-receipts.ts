import type { Report } from '@shoe-repair/contract/report';
import type { DateRange } from '@shoe-repair/domain/date-range';
import type { Language } from '@shoe-repair/domain/language';
import { sumAmounts } from '@shoe-repair/domain/money';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { listServices } from '../catalog/list-services.ts';
import { matchReceivable, matchReportReceipt } from './report-conditions.ts';

type ReceiptTotal = Report['jobValue'];

export async function summarizeReceipts(
  context: MemberContext,
  range: DateRange,
  language: Language | undefined,
): Promise<Pick<Report, 'jobValue' | 'services'>> {
  // Few combinations of services occur, so one scan grouped by combination yields both results.
  const groups = await context.transaction
    .selectFrom('receipts')
    .select(({ fn }) => [
      selectGroupServiceIds().as('serviceIds'),
      fn.sum<number>('total').as('amount'),
      fn.countAll<number>().as('receiptCount'),
    ])
    .where(matchReportReceipt(range))
    .groupBy('serviceIdsHash')
    .execute();
  const { data: catalog } = await listServices(context, { language });

  const services = catalog
    .map(({ id, name }) => {
      const { receiptCount } = sumGroups(groups.filter((group) => group.serviceIds.includes(id)));
      return { id, name, receiptCount };
    })
    .filter((service) => service.receiptCount > 0)
    .sort((first, second) => second.receiptCount - first.receiptCount);
  return { jobValue: sumGroups(groups), services };
}

/** Reads the array from one receipt of the group, so that the scan itself is index-only. */
function selectGroupServiceIds() {
  return sql<string[]>`(
    select service_ids from receipts as first_receipt
    where first_receipt.number = min(receipts.number)
  )`;
}

export async function summarizeReceivables({
  transaction,
}: MemberContext): Promise<Report['receivables']> {
  const groups = await transaction
    .selectFrom('receipts')
    .select(({ fn }) => [
      'status',
      fn.sum<number>('balance').as('amount'),
      fn.countAll<number>().as('receiptCount'),
    ])
    .where(matchReceivable())
    .groupBy('status')
    .execute();
  return {
    all: sumGroups(groups),
    handedOver: sumGroups(groups.filter((group) => group.status === 'handedOver')),
  };
}

function sumGroups(groups: ReceiptTotal[]): ReceiptTotal {
  return {
    amount: sumAmounts(groups.map((group) => group.amount)),
    receiptCount: groups.reduce((count, group) => count + group.receiptCount, 0),
  };
}
