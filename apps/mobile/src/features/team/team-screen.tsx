import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Illustration } from '../../ui/illustration';
import { RowGroup } from '../../ui/row-group';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SectionHeader } from '../../ui/section-header';
import { OwnerScreen } from '../businesses/owner-screen';
import { CreateInviteButton } from './create-invite-button';
import { InviteRow } from './invite-row';
import { MemberRow } from './member-row';
import { useRefetchTeam, type Team } from './team-queries';
import { TeamQueryView } from './team-query-view';

export function TeamScreen() {
  const { t } = useLingui();
  const refetchTeam = useRefetchTeam();
  return (
    <OwnerScreen title={t`Team`}>
      <TeamQueryView>
        {(team) => (
          <>
            <ScreenScrollView onRefresh={refetchTeam}>
              <TeamSections {...team} />
            </ScreenScrollView>
            <Footer>
              <CreateInviteButton />
            </Footer>
          </>
        )}
      </TeamQueryView>
    </OwnerScreen>
  );
}

function TeamSections({ members, invites }: Team) {
  const { t } = useLingui();
  return (
    <>
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {invites.length > 0 && (
        <>
          <SectionHeader title={t({ message: 'Open invites', comment: 'Invites not used yet' })} />
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </>
      )}
      {members.length === 1 && invites.length === 0 && (
        <EmptyState
          illustration={<Illustration pictures={['runningShoe', 'hikingBoot', 'flatShoe']} />}
          title={t`It's just you so far`}
          message={t`Employees get their own sign-in, and you choose what they can do.`}
        />
      )}
    </>
  );
}
