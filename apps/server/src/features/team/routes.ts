import {
  createInviteEndpoint,
  joinBusinessEndpoint,
  listInvitesEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  revokeInviteEndpoint,
  updateMemberEndpoint,
} from '@shoe-repair/contract/team';
import { createMemberIoRoute, createMemberRoute, createUserRoute } from '../../http/route.ts';
import { createInvite } from './create-invite.ts';
import { joinBusiness } from './join-business.ts';
import { listInvites } from './list-invites.ts';
import { listMembers } from './list-members.ts';
import { removeMember } from './remove-member.ts';
import { revokeInvite } from './revoke-invite.ts';
import { updateMember } from './update-member.ts';

export const teamRoutes = [
  createMemberIoRoute(createInviteEndpoint, createInvite),
  createMemberIoRoute(listInvitesEndpoint, listInvites),
  createMemberRoute(revokeInviteEndpoint, revokeInvite),
  createUserRoute(joinBusinessEndpoint, joinBusiness),
  createMemberRoute(listMembersEndpoint, listMembers),
  createMemberRoute(updateMemberEndpoint, updateMember),
  createMemberRoute(removeMemberEndpoint, removeMember),
];
