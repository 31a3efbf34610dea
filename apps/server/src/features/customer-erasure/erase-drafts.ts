import type { CustomerContact } from '@shoe-repair/contract/customers';
import { parsePhoneNumber } from '@shoe-repair/domain/phone-number';
import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import type { MemberContext } from '../../http/context.ts';
import { updateReceiptRow } from '../receipts/update-receipt-row.ts';

/**
 * Deletes the drafts that have the customer's id or phone, and returns their ids. A draft with only
 * the same name may belong to another person, so it loses its typed customer and keeps the rest.
 */
export async function eraseDrafts(
  context: MemberContext,
  customer: CustomerContact,
): Promise<string[]> {
  const { transaction, business } = context;
  const drafts = await transaction
    .selectFrom('receipts')
    .select(['id', 'customerId', 'draftCustomer'])
    .where('status', '=', 'draft')
    .execute();

  const deletedIds: string[] = [];
  for (const { id, customerId, draftCustomer } of drafts) {
    const typedPhone = parsePhoneNumber(draftCustomer?.phone ?? '', business.countryCode);
    const hasSamePhone = typedPhone.isValid && typedPhone.phone === customer.phone;
    const hasSameName =
      normalizeSearchText(draftCustomer?.name ?? '') === normalizeSearchText(customer.name);
    if (customerId === customer.id || hasSamePhone) {
      await transaction.deleteFrom('receipts').where('id', '=', id).execute();
      deletedIds.push(id);
    } else if (hasSameName && !typedPhone.isValid) {
      await updateReceiptRow(context, id, { draftCustomer: null, draftRequestHash: null });
    }
  }
  return deletedIds;
}
