import type { EmptyOutput } from '@shoe-repair/contract/endpoint';
import type { MemberContext, MemberIoContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { ERASED_SEARCH_NAME } from '../customers/erased-customer.ts';
import { getCustomer } from '../customers/get-customer.ts';
import { getReceiptDirectory } from '../photos/photo-path.ts';
import { insertReceiptEvent } from '../receipts/receipt-events.ts';
import { updateReceiptRow } from '../receipts/update-receipt-row.ts';
import { eraseDrafts } from './erase-drafts.ts';
import { eraseReceiptDetails } from './erase-receipt-details.ts';

/** If deleting the files fails, a repeated request or the cleanup job deletes them. */
export async function eraseCustomer(
  { business, photoStorage, runTenantTransaction }: MemberIoContext,
  { customerId }: { customerId: string },
): Promise<EmptyOutput> {
  const receiptIds = await runTenantTransaction((context) => eraseRows(context, customerId));
  for (const receiptId of receiptIds) {
    await photoStorage.deletePath(getReceiptDirectory(business.id, receiptId));
  }
  return {};
}

/** Returns the ids of the receipts and drafts whose photo rows are gone. */
async function eraseRows(context: MemberContext, customerId: string): Promise<string[]> {
  await lockBusiness(context);
  const customer = await getCustomer(context, customerId);
  const draftIds = await eraseDrafts(context, customer);
  const receiptIds = await eraseReceiptDetails(context, customerId);
  if (!customer.isErased) {
    await anonymizeCustomer(context, customerId);
    for (const receiptId of receiptIds) {
      // An edit that started earlier would write the notes back, so make it stale.
      await updateReceiptRow(context, receiptId);
      await insertReceiptEvent(context, receiptId, { type: 'customerErased' });
    }
  }
  return [...draftIds, ...receiptIds];
}

/** The placeholder name appears wherever a receipt does. */
async function anonymizeCustomer(
  { transaction, business }: MemberContext,
  customerId: string,
): Promise<void> {
  const i18n = createI18n(business.language);
  await transaction
    .updateTable('customers')
    .set((customer) => ({
      isErased: true,
      name: i18n._('Erased customer'),
      searchName: ERASED_SEARCH_NAME,
      phone: null,
      notes: null,
      version: customer('version', '+', 1),
    }))
    .where('id', '=', customerId)
    .execute();
}
