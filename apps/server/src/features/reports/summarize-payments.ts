import type { MethodAmounts, PaymentTotals, Report } from '@shoe-repair/contract/report';
import { getChartInterval, splitIntoPeriods } from '@shoe-repair/domain/chart-periods';
import { getStartOfDay, type DateRange } from '@shoe-repair/domain/date-range';
import { getLocale } from '@shoe-repair/domain/language';
import { getSignedAmount, type PaymentMethod } from '@shoe-repair/domain/payment';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { matchReportPayment } from './report-conditions.ts';

type PaymentGroup = Awaited<ReturnType<typeof getPaymentGroups>>[number];

export async function summarizePayments(
  context: MemberContext,
  range: DateRange,
): Promise<Pick<Report, 'payments' | 'members' | 'chart'>> {
  const { language, countryCode } = context.business;
  const { firstDay } = new Intl.Locale(getLocale(language, countryCode)).getWeekInfo();
  const interval = getChartInterval(range);
  const periodRanges = splitIntoPeriods(range, interval, firstDay);
  const groups = await getPaymentGroups(context, range, periodRanges);

  const periods = periodRanges.map((periodRange, index) => ({
    ...periodRange,
    collected: sumGroups(groups.filter((group) => group.periodIndex === index)).collected.total,
  }));
  return {
    payments: sumGroups(groups),
    members: await sumGroupsByMember(context, groups),
    chart: { interval, periods },
  };
}

function getPaymentGroups(
  { transaction, business: { timeZone } }: MemberContext,
  range: DateRange,
  periods: DateRange[],
) {
  const startTimes = periods.map(({ startDate }) => getStartOfDay(startDate, timeZone));
  return transaction
    .selectFrom('payments')
    .select(({ fn }) => [
      sql<number>`width_bucket(paid_at, ${startTimes}::timestamptz[]) - 1`.as('periodIndex'),
      'memberId',
      'kind',
      'method',
      fn.sum<number>('amount').as('amount'),
    ])
    .where(matchReportPayment(range, timeZone))
    .groupBy(['periodIndex', 'memberId', 'kind', 'method'])
    .execute();
}

async function sumGroupsByMember(
  { transaction }: MemberContext,
  groups: PaymentGroup[],
): Promise<Report['members']> {
  const members = await transaction
    .selectFrom('members')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  return members.flatMap((member) => {
    const memberGroups = groups.filter((group) => group.memberId === member.id);
    return memberGroups.length === 0 ? [] : { ...member, ...sumGroups(memberGroups) };
  });
}

function sumGroups(groups: PaymentGroup[]): PaymentTotals {
  return {
    collected: sumByMethod(groups.filter((group) => group.kind === 'payment')),
    refunded: sumByMethod(groups.filter((group) => group.kind === 'refund')),
    net: sumByMethod(groups.map((group) => ({ ...group, amount: getSignedAmount(group) }))),
  };
}

function sumByMethod(entries: { method: PaymentMethod; amount: number }[]): MethodAmounts {
  const amounts = { total: 0, cash: 0, card: 0, transfer: 0 };
  for (const { method, amount } of entries) {
    amounts[method] += amount;
    amounts.total += amount;
  }
  return amounts;
}
