import { ApiError } from '@shoe-repair/contract/api-error';
import { canReworkReceipt } from '@shoe-repair/domain/receipt-status';
import type { MemberContext } from '../../http/context.ts';
import { getReceipt } from './get-receipt.ts';

export async function assertReworkAllowed(
  context: MemberContext,
  originalReceiptId: string,
  customerId: string,
): Promise<void> {
  const { status, customer } = await getReceipt(context, originalReceiptId);
  if (!canReworkReceipt(status)) {
    throw new ApiError(
      'invalidStatus',
      `status ${status} of originalReceipt does not allow rework`,
    );
  }
  if (customer.id !== customerId) {
    throw new ApiError('invalidInput', 'customer: must be the customer of originalReceipt');
  }
}
