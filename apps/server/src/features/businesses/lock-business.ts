import type { MemberContext } from '../../http/context.ts';

/** Serializes the writes that assign a receipt number or a customer's phone within a business. */
export async function lockBusiness({ transaction }: MemberContext): Promise<void> {
  await transaction.selectFrom('businesses').select('id').forNoKeyUpdate().execute();
}
