import { useMemo } from 'react';
import { PhotoQueueProvider } from '../features/photos/photo-queue-provider';
import { MembershipContext } from '../session/membership-context';
import { useAccountQuery } from '../session/use-account-query';
import { HeaderlessStack } from './headerless-stack';

export function MemberLayout() {
  const account = useAccountQuery().data;
  const membership = useMemo(
    () => account?.membership && { ...account.membership, user: account.user },
    [account],
  );
  if (!membership) {
    return null;
  }
  return (
    // The key discards all component state when the user becomes a member of another business.
    <MembershipContext key={membership.member.id} value={membership}>
      <PhotoQueueProvider>
        <HeaderlessStack />
      </PhotoQueueProvider>
    </MembershipContext>
  );
}
