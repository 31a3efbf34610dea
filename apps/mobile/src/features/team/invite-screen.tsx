import { useLingui } from '@lingui/react/macro';
import type { Invite } from '@shoe-repair/contract/team';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { OwnerScreen } from '../businesses/owner-screen';
import { InviteCodeCard } from './invite-code-card';
import { formatPermissions } from './permission-messages';
import { RemovalCard } from './removal-card';
import { ShareInviteFooter } from './share-invite-footer';
import { useRevokeInvite } from './team-queries';
import { TeamQueryView } from './team-query-view';

export function InviteScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  return (
    <OwnerScreen title={t`Invite code`}>
      <TeamQueryView>
        {({ invites }) => {
          const invite = invites.find(({ id }) => id === inviteId);
          return invite ? (
            <InviteDetails invite={invite} />
          ) : (
            <EmptyState
              icon={KeyRound}
              title={t`This invite is no longer open`}
              message={t`It has been used, was revoked or has expired.`}
              action={{ label: t`See the team`, onPress: () => router.dismissTo('/team') }}
            />
          );
        }}
      </TeamQueryView>
    </OwnerScreen>
  );
}

function InviteDetails({ invite }: { invite: Invite }) {
  const { t } = useLingui();
  const revokeInvite = useRevokeInvite(invite.id);
  return (
    <>
      <ScreenScrollView>
        <InviteCodeCard invite={invite} />
        <RowGroup>
          <ListRow
            icon={Smartphone}
            title={t`How they join`}
            subtitle={t`They sign in to this app with their own email, choose “Join a business” and enter the code.`}
          />
          <ListRow
            icon={ShieldCheck}
            title={t`Permissions`}
            subtitle={formatPermissions(invite.permissions)}
          />
        </RowGroup>
        <RemovalCard
          icon={Ban}
          label={t`Revoke invite`}
          confirmation={{
            title: t`Revoke this invite?`,
            message: t`Nobody will be able to join with this code.`,
            confirmLabel: t`Revoke`,
          }}
          successMessage={t`The invite was revoked.`}
          mutation={revokeInvite}
        />
      </ScreenScrollView>
      <ShareInviteFooter invite={invite} />
    </>
  );
}
