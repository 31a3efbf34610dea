import type { Account, updateAccountEndpoint } from '@shoe-repair/contract/account';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { UserContext } from '../../http/context.ts';
import { getAccount } from './get-account.ts';

export function updateAccount(
  { database, user, currentTime }: UserContext,
  { language, name }: ParsedInput<typeof updateAccountEndpoint>,
): Promise<Account> {
  return database.transaction().execute(async (transaction) => {
    if (language) {
      await transaction.updateTable('users').set({ language }).where('id', '=', user.id).execute();
    }
    if (name) {
      await transaction
        .updateTable('members')
        .set({ name })
        .where('userId', '=', user.id)
        .where('active', '=', true)
        .execute();
    }
    return getAccount(transaction, user.id, currentTime);
  });
}
