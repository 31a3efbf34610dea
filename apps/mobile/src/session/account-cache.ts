import { accountSchema, type Account } from '@shoe-repair/contract/account';
import type { Member } from '@shoe-repair/contract/team';
import { t } from '@lingui/core/macro';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { AppDependencies } from '../app-dependencies';
import { clearDeviceData } from '../storage/clear-device-data';
import { readStoredJson, writeStoredJson } from '../storage/stored-json';
import { showErrorToast, showSuccessToast } from '../ui/toast';

export const ACCOUNT_QUERY_KEY = ['account'];

const ACCOUNT_STORAGE_KEY = 'account';

export function readCachedAccount(dependencies: AppDependencies): Promise<Account | null> {
  return readStoredJson(dependencies.keyValueStorage, ACCOUNT_STORAGE_KEY, accountSchema);
}

/** Stores `account`. If the previous membership has ended, first deletes that business's data. */
export async function updateCachedAccount(
  dependencies: AppDependencies,
  queryClient: QueryClient,
  account: Account,
): Promise<void> {
  const previousMembership = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.membership;
  if (previousMembership && previousMembership.member.id !== account.membership?.member.id) {
    await clearDeviceData(dependencies);
    queryClient.removeQueries({
      predicate: (query) => !matchQuery({ queryKey: ACCOUNT_QUERY_KEY, exact: true }, query),
    });
    const businessName = previousMembership.business.name;
    showErrorToast(t`You are no longer a member of ${businessName}.`);
  } else if (previousMembership && account.membership) {
    announcePermissionChange(previousMembership.member, account.membership.member);
  }
  await writeStoredJson(dependencies.keyValueStorage, ACCOUNT_STORAGE_KEY, account);
}

function announcePermissionChange(previousMember: Member, { permissions }: Member): void {
  if (previousMember.permissions.some((permission) => !permissions.includes(permission))) {
    showErrorToast(t`The owner changed your permissions. My business shows what you can do now.`);
  } else if (permissions.length > previousMember.permissions.length) {
    showSuccessToast(t`The owner gave you new permissions.`);
  }
}
