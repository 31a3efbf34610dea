import type { CustomerInput } from '@shoe-repair/contract/customers';
import type { Draft, saveDraftEndpoint } from '@shoe-repair/contract/drafts';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { resolveCustomerId } from '../customers/resolve-customer-id.ts';
import { hashInput } from '../receipts/receipt-events.ts';
import { saveReceiptContent } from '../receipts/save-receipt-content.ts';
import { convertToDraft } from './draft-row.ts';
import { assertDraftVersion, findDraftRow, getDraft } from './get-draft.ts';

export async function saveDraft(
  context: MemberContext,
  input: ParsedInput<typeof saveDraftEndpoint>,
): Promise<Draft> {
  const draftRequestHash = hashInput(input);

  // A new draft has no row to lock, so every draft write takes the business's lock.
  await lockBusiness(context);
  const row = await findDraftRow(context, input.id);
  if (row?.draftRequestHash === draftRequestHash) {
    return convertToDraft(row);
  }
  assertDraftVersion(row, input.version);

  await saveReceiptContent(context, row, input, {
    status: 'draft',
    draftPosition: JSON.stringify(input.position),
    draftRequestHash,
    ...(await getCustomerColumns(context, input.customer)),
  });
  return getDraft(context, input.id);
}

/** A typed customer stays in the draft's row, so that an abandoned draft leaves no customer. */
async function getCustomerColumns(context: MemberContext, customer: CustomerInput | null) {
  if (customer && 'id' in customer) {
    return { customerId: await resolveCustomerId(context, customer), draftCustomer: null };
  }
  return { customerId: null, draftCustomer: customer && JSON.stringify(customer) };
}
