import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Report } from '@shoe-repair/contract/report';
import type { getReportEndpoint } from '@shoe-repair/contract/reports';
import type { DateRange } from '@shoe-repair/domain/date-range';
import type { MemberContext } from '../../http/context.ts';
import { matchNewCustomer } from './report-conditions.ts';
import { summarizePayments } from './summarize-payments.ts';
import { summarizeReceipts, summarizeReceivables } from './summarize-receipts.ts';

export async function getReport(
  context: MemberContext,
  { language, ...range }: ParsedInput<typeof getReportEndpoint>,
): Promise<Report> {
  const { payments, members, chart } = await summarizePayments(context, range);
  const { jobValue, services } = await summarizeReceipts(context, range, language);
  const receivables = await summarizeReceivables(context);
  const newCustomerCount = await countNewCustomers(context, range);
  return { payments, members, chart, jobValue, services, receivables, newCustomerCount };
}

async function countNewCustomers(
  { transaction, business }: MemberContext,
  range: DateRange,
): Promise<number> {
  const { customerCount } = await transaction
    .selectFrom('customers')
    .select(({ fn }) => fn.countAll<number>().as('customerCount'))
    .where(matchNewCustomer(range, business.timeZone))
    .executeTakeFirstOrThrow();
  return customerCount;
}
