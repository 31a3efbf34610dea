import type { Membership } from '@shoe-repair/contract/account';
import type { DatabaseTransaction } from '../../database/database.ts';
import { getAccount } from './get-account.ts';

/** Serializes one user's attempts to create or join a business, and returns their membership. */
export async function lockMembership(
  transaction: DatabaseTransaction,
  userId: string,
  currentTime: Date,
): Promise<Membership | null> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  const { membership } = await getAccount(transaction, userId, currentTime);
  return membership;
}
