import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { assertPremium } from '../../http/access.ts';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { getReceipt } from './get-receipt.ts';
import { issueReceipt } from './issue-receipt.ts';
import { isRepeatedRequest } from './receipt-events.ts';

export async function createReceipt(
  context: MemberContext,
  input: ParsedInput<typeof createReceiptEndpoint>,
): Promise<Receipt> {
  await lockBusiness(context);
  if (await isRepeatedRequest(context, { id: input.id, input })) {
    return getReceipt(context, input.id);
  }
  if (input.items.length > 1) {
    assertPremium(context.business);
  }
  return issueReceipt(context, input);
}
