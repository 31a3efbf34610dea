import { QueryFallback } from '../../api/query-fallback';
import { useAccountQuery } from '../../session/use-account-query';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SignOutButton } from './sign-out-button';

/** Shown while the device has a session token but no account. The root stack then replaces it. */
export function AccountLoadingScreen() {
  const accountQuery = useAccountQuery();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <QueryFallback query={accountQuery} skeleton={<ListSkeleton />} />
        {!accountQuery.isFetching && <SignOutButton />}
      </ScreenScrollView>
    </Screen>
  );
}
