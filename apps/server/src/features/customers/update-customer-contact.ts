import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import type { MemberContext } from '../../http/context.ts';
import { assertPhoneAvailable, requireValidPhone } from './customer-phone.ts';

/** `contact.phone` is the text as typed. The caller holds `lockBusiness`. */
export async function updateCustomerContact(
  context: MemberContext,
  customerId: string,
  contact: { name: string; phone: string | null },
): Promise<void> {
  const phone = requireValidPhone(contact.phone, context.business.countryCode);
  await assertPhoneAvailable(context, phone, customerId);
  await context.transaction
    .updateTable('customers')
    .set({ name: contact.name, searchName: normalizeSearchText(contact.name), phone })
    .where('id', '=', customerId)
    .execute();
}
