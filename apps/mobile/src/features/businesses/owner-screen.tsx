import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useIsOwner } from '../../session/membership-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

/** A stack screen that mounts `children` for the owner only. An employee can reach it by a link. */
export function OwnerScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useLingui();
  const router = useRouter();
  const isOwner = useIsOwner();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={() => router.back()} />
      {isOwner ? (
        children
      ) : (
        <EmptyState
          icon={Lock}
          title={t`Only for the owner`}
          message={t`Ask the owner if something here needs to change.`}
        />
      )}
    </Screen>
  );
}
