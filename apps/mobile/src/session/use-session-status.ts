import { useAccountQuery, useIsSignedIn } from './use-account-query';

export type SessionStatus = 'signedOut' | 'loadingAccount' | 'noMembership' | 'member';

export function useSessionStatus(): SessionStatus {
  const isSignedIn = useIsSignedIn();
  const account = useAccountQuery().data;
  if (!isSignedIn) {
    return 'signedOut';
  }
  if (!account) {
    return 'loadingAccount';
  }
  return account.membership ? 'member' : 'noMembership';
}
