import type { DatabaseTransaction } from '../../database/database.ts';
import { getBusinessDirectory } from '../photos/photo-path.ts';

/** Deletes every row of a business. Returns the keys of what it has outside the database. */
export async function eraseBusinessRows(transaction: DatabaseTransaction, businessId: string) {
  const business = transaction.selectFrom('businesses').select('id').where('id', '=', businessId);

  // This lock blocks new receipts. `forUpdate` would also block the foreign key checks of a write
  // that holds a receipt's lock, and deadlock with it.
  await business.forNoKeyUpdate().execute();
  // Payments and events reference members, which the cascade from `businesses` would reach first.
  await transaction.deleteFrom('receipts').where('businessId', '=', businessId).execute();

  // This lock blocks every new row that references the business, such as a billing account.
  await business.forUpdate().execute();
  const billingAccount = await transaction
    .deleteFrom('billingAccounts')
    .where('businessId', '=', businessId)
    .returning('providerCustomerId')
    .executeTakeFirst();
  await transaction.deleteFrom('businesses').where('id', '=', businessId).execute();
  await transaction
    .deleteFrom('orphanedFiles')
    .where('storagePath', '^@', getBusinessDirectory(businessId))
    .execute();
  return { erasedBusinessId: businessId, ...billingAccount };
}
