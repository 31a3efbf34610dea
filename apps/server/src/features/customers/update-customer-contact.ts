import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import type { MemberContext } from '../../http/context.ts';
import { assertPhoneAvailable, requireValidPhone } from './customer-phone.ts';

/** `contact.phone` is the text as typed; omitted notes stay. The caller holds `lockBusiness`. */
export async function updateCustomerContact(
  context: MemberContext,
  customerId: string,
  contact: { name: string; phone: string | null; notes?: string | null },
): Promise<void> {
  const phone = requireValidPhone(contact.phone, context.business.countryCode);
  await assertPhoneAvailable(context, phone, customerId);
  await context.transaction
    .updateTable('customers')
    .set((customer) => ({
      name: contact.name,
      searchName: normalizeSearchText(contact.name),
      phone,
      notes: contact.notes,
      version: customer('version', '+', 1),
    }))
    .where('id', '=', customerId)
    .execute();
}
