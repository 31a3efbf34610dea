import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useSessionStatus, type SessionStatus } from '../session/use-session-status';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

const START_PATHS: Record<SessionStatus, string> = {
  signedOut: '/sign-in',
  loadingAccount: '/account-loading',
  noMembership: '/welcome',
  member: '/',
};

export function NotFoundScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const startPath = START_PATHS[useSessionStatus()];
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={t`This link does not lead anywhere`}
        action={{ label: t`Back to the app`, onPress: () => router.dismissTo(startPath) }}
      />
    </Screen>
  );
}
