import type { EndpointOutput } from '@shoe-repair/contract/endpoint';
import type { getReceiptCountsEndpoint } from '@shoe-repair/contract/receipts';
import { ACTIVE_STATUSES } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { matchReceiptFilter } from './match-receipt-filter.ts';

const COUNTED_FILTERS = ['open', 'ready', 'dueToday', 'overdueOpen', 'overdueReady'] as const;

export async function getReceiptCounts(
  context: MemberContext,
): Promise<EndpointOutput<typeof getReceiptCountsEndpoint>> {
  const { open, ready, ...due } = await context.transaction
    .selectFrom('receipts')
    .select(({ fn }) =>
      COUNTED_FILTERS.map((filter) =>
        fn.countAll<number>().filterWhere(matchReceiptFilter(context, filter)).as(filter),
      ),
    )
    .where('status', 'in', ACTIVE_STATUSES)
    .executeTakeFirstOrThrow();
  return { open, ready, due: context.business.plan === 'premium' ? due : null };
}
