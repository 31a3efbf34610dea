import type { MemberContext } from '../../http/context.ts';

/** Serializes a business's writes of receipt numbers, customer phones, service names and currency. */
export async function lockBusiness({ transaction }: MemberContext): Promise<void> {
  await transaction.selectFrom('businesses').select('id').forNoKeyUpdate().execute();
}
