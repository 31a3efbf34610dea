import type { DatabaseTransaction } from '../../database/database.ts';
import { runCleanupStep, type CleanupContext } from '../cleanup/cleanup-step.ts';
import { eraseBusinessRows } from './erase-business-rows.ts';

/** Erases the rows of each account whose withdrawal period has ended. */
export async function eraseDueAccounts(context: CleanupContext): Promise<void> {
  const { database, currentTime } = context;
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('erasureAt', '<=', currentTime.toISOString())
    .execute();
  for (const user of users) {
    await runCleanupStep(context, `erase user ${user.id}`, () =>
      database
        .transaction()
        .execute((transaction) => eraseAccountRows(transaction, user.id, currentTime)),
    );
  }
}

async function eraseAccountRows(
  transaction: DatabaseTransaction,
  userId: string,
  currentTime: Date,
): Promise<void> {
  // Finds nothing if the request was just withdrawn or another replica is erasing this user.
  const user = await transaction
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .where('erasureAt', '<=', currentTime.toISOString())
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!user) {
    return;
  }
  const ownership = await transaction
    .selectFrom('members')
    .select('businessId')
    .where('userId', '=', userId)
    .where('role', '=', 'owner')
    .executeTakeFirst();
  const erasedBusiness = ownership && (await eraseBusinessRows(transaction, ownership.businessId));

  // Other businesses' receipts reference these rows, so they stay, without a name.
  await transaction
    .updateTable('members')
    .set({ name: null, active: false })
    .where('userId', '=', userId)
    .execute();
  await transaction.deleteFrom('emailCodes').where('email', '=', user.email).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await transaction
    .insertInto('pendingErasures')
    .values({
      userId,
      ...user,
      ...erasedBusiness,
      erasedAt: currentTime,
      nextAttemptAt: currentTime,
    })
    .execute();
}
