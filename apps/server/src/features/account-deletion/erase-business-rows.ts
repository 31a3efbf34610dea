import type { DatabaseTransaction } from '../../database/database.ts';
import { getBusinessDirectory } from '../photos/photo-path.ts';

/** Deletes every row of a business. Returns the keys of what it has outside the database. */
export async function eraseBusinessRows(transaction: DatabaseTransaction, businessId: string) {
  // This lock blocks the insertion of new rows that reference the business.
  await transaction
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', businessId)
    .forUpdate()
    .execute();
  const billingAccount = await transaction
    .deleteFrom('billingAccounts')
    .where('businessId', '=', businessId)
    .returning('providerCustomerId')
    .executeTakeFirst();

  // Payments and events reference members, which the cascade from `businesses` would reach first.
  await transaction.deleteFrom('receipts').where('businessId', '=', businessId).execute();
  await transaction.deleteFrom('businesses').where('id', '=', businessId).execute();
  await transaction
    .deleteFrom('orphanedFiles')
    .where('storagePath', '^@', getBusinessDirectory(businessId))
    .execute();
  return { erasedBusinessId: businessId, ...billingAccount };
}
