import { randomUUID } from 'node:crypto';
import {
  createInviteEndpoint,
  joinBusinessEndpoint,
  listInvitesEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  revokeInviteEndpoint,
  updateMemberEndpoint,
} from '@shoe-repair/contract/team';
import { createEmployee, createInvite, signIn } from '../../support/users.ts';

export default [
  {
    endpoint: createInviteEndpoint,
    role: 'owner',
    createInput: () => ({ id: randomUUID(), permissions: ['viewReports'] }),
  },
  {
    endpoint: listInvitesEndpoint,
    role: 'owner',
    async createInput(owner) {
      await createInvite(owner);
      return {};
    },
  },
  {
    endpoint: revokeInviteEndpoint,
    role: 'owner',
    createInput: async (owner) => ({ inviteId: (await createInvite(owner)).id }),
  },
  {
    endpoint: joinBusinessEndpoint,
    role: 'user',
    async createInput(owner) {
      const { inviteCode } = await createInvite(owner);
      return { inviteCode, name: 'Sam' };
    },
    createCaller: (owner) => signIn(owner.server),
  },
  { endpoint: listMembersEndpoint, role: 'owner' },
  {
    endpoint: updateMemberEndpoint,
    role: 'owner',
    async createInput(owner) {
      const { member } = await createEmployee(owner);
      return { memberId: member.id, permissions: ['editReceipts'] };
    },
  },
  {
    endpoint: removeMemberEndpoint,
    role: 'owner',
    createInput: async (owner) => ({ memberId: (await createEmployee(owner)).member.id }),
  },
];
