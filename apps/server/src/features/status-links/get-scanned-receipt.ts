import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import type { MemberContext } from '../../http/context.ts';
import { getReceipt } from '../receipts/get-receipt.ts';

export async function getScannedReceipt(
  context: MemberContext,
  { token }: ParsedInput<typeof getScannedReceiptEndpoint>,
): Promise<Receipt> {
  const { id } = await context.transaction
    .selectFrom('receipts')
    .select('id')
    .where('statusToken', '=', token)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', 'no receipt has this token'));
  return getReceipt(context, id);
}
