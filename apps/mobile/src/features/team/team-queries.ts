import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import {
  createInviteEndpoint,
  listInvitesEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  revokeInviteEndpoint,
  updateMemberEndpoint,
  type Invite,
  type Member,
} from '@shoe-repair/contract/team';
import type { Permission } from '@shoe-repair/domain/permissions';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useRefetchQueries } from '../../api/use-refetch-queries';

export interface Team {
  members: Member[];
  invites: Invite[];
}

const TEAM_QUERY_KEY = ['team'];

/** Members and invites load together, because a join turns an invite into a member. */
export function useTeamQuery() {
  const { callEndpoint } = useApi();
  useRefetchOnFocus(TEAM_QUERY_KEY);
  return useQuery({
    queryKey: TEAM_QUERY_KEY,
    async queryFn(): Promise<Team> {
      const [members, invites] = await Promise.all([
        callEndpoint(listMembersEndpoint, {}),
        callEndpoint(listInvitesEndpoint, {}),
      ]);
      return { members: members.data, invites: invites.data };
    },
  });
}

export function useRefetchTeam() {
  return useRefetchQueries(TEAM_QUERY_KEY);
}

export function useCreateInvite() {
  const { callEndpoint } = useApi();
  const { updateTeam, handleError } = useTeamCache();
  return useMutation({
    mutationFn: (input: EndpointInput<typeof createInviteEndpoint>) =>
      callEndpoint(createInviteEndpoint, input),
    onSuccess: (invite) =>
      updateTeam(({ members, invites }) => ({
        members,
        invites: [invite, ...invites.filter(({ id }) => id !== invite.id)],
      })),
    onError: handleError,
  });
}

export function useUpdatePermissions(memberId: string) {
  const { callEndpoint } = useApi();
  const { updateTeam, handleError } = useTeamCache();
  return useMutation({
    // A scope sends the requests one at a time, so the last toggle is also the last write.
    scope: { id: memberId },
    mutationFn: (permissions: Permission[]) =>
      callEndpoint(updateMemberEndpoint, { memberId, permissions }),
    onSuccess: (savedMember) =>
      updateTeam(({ members, invites }) => ({
        members: members.map((member) => (member.id === memberId ? savedMember : member)),
        invites,
      })),
    onError: handleError,
  });
}

// These two leave the cache to the Team screen's refetch on focus. Removing the row at once would
// unmount the confirmation sheet while it is open.

export function useRevokeInvite(inviteId: string) {
  const { callEndpoint } = useApi();
  return useMutation({
    mutationFn: () => callEndpoint(revokeInviteEndpoint, { inviteId }),
    onError: useTeamCache().handleError,
  });
}

export function useRemoveMember(memberId: string) {
  const { callEndpoint } = useApi();
  return useMutation({
    mutationFn: () => callEndpoint(removeMemberEndpoint, { memberId }),
    onError: useTeamCache().handleError,
  });
}

function useTeamCache() {
  const queryClient = useQueryClient();

  async function updateTeam(getUpdatedTeam: (team: Team) => Team) {
    // A read that started before the write would overwrite the update with older data.
    await queryClient.cancelQueries({ queryKey: TEAM_QUERY_KEY });
    queryClient.setQueryData<Team>(TEAM_QUERY_KEY, (team) => team && getUpdatedTeam(team));
  }

  // The write may have been saved without a response, or refused because the cache is stale.
  function handleError(error: Error) {
    showApiErrorToast(error);
    void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
  }

  return { updateTeam, handleError };
}
