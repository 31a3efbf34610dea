import type { Receipt } from '@shoe-repair/contract/receipt';
import { buildStatusUrl } from '@shoe-repair/domain/status-link';
import type { MemberIoContext } from '../../http/context.ts';
import { getReceipt } from '../receipts/get-receipt.ts';

export function getReceiptWithStatusUrl(
  { runTenantTransaction, publicUrl }: MemberIoContext,
  receiptId: string,
): Promise<Receipt & { statusUrl: string }> {
  return runTenantTransaction(async (context) => {
    const receipt = await getReceipt(context, receiptId);
    const { statusToken } = await context.transaction
      .selectFrom('receipts')
      .select('statusToken')
      .where('id', '=', receiptId)
      .executeTakeFirstOrThrow();
    return { ...receipt, statusUrl: buildStatusUrl(publicUrl, statusToken) };
  });
}
