import type { ErasurePreview } from '@shoe-repair/contract/customer-erasure';
import { ACTIVE_STATUSES } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { getCustomer } from '../customers/get-customer.ts';

export async function previewErasure(
  context: MemberContext,
  { customerId }: { customerId: string },
): Promise<ErasurePreview> {
  const { balance } = await getCustomer(context, customerId);
  const { activeReceiptCount } = await context.transaction
    .selectFrom('receipts')
    .select(({ fn }) => fn.countAll<number>().as('activeReceiptCount'))
    .where('customerId', '=', customerId)
    .where('status', 'in', ACTIVE_STATUSES)
    .executeTakeFirstOrThrow();
  return { activeReceiptCount, balance };
}
