import { listMembersEndpoint } from '@shoe-repair/contract/team';
import {
  createEmployee,
  createInvite,
  createOwner,
  joinBusiness,
  removeEmployee,
  signIn,
} from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

async function openTeam({ page, server, openApp }) {
  const owner = await createOwner(server, { ownerName: 'Lena Novak' });
  await createEmployee(owner, { name: 'Ece Kaya', permissions: ['editReceipts', 'viewReports'] });
  await createEmployee(owner, { name: 'Tom Becker' });
  await createInvite(owner);
  await openApp(owner, '/team');
  await page.getByText('Tom Becker').waitFor();
}

async function openMember({ page, server, openApp }) {
  const owner = await createOwner(server);
  const { member } = await createEmployee(owner, {
    name: 'Ece Kaya',
    permissions: ['editReceipts'],
  });
  await openApp(owner, `/team/members/${member.id}`);
  await page.getByText('Ece Kaya').waitFor();
}

async function openInvite({ page, server, openApp }) {
  const owner = await createOwner(server);
  const invite = await createInvite(owner, ['editReceipts', 'manageServices']);
  await openApp(owner, `/team/invites/${invite.id}`);
  await page.getByText(`${invite.inviteCode.slice(0, 4)}-`).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'team', run: openTeam },
  { name: 'team-member', run: openMember },
  { name: 'team-invite', isMainScreen: true, run: openInvite },
  {
    name: 'team-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/team');
      await page.getByText("It's just you so far").waitFor();
    },
  },
  {
    name: 'team-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listMembersEndpoint);
      await openApp(await createOwner(server), '/team');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'team-error',
    async run({ page, server, openApp, network }) {
      await network.abort(listMembersEndpoint);
      await openApp(await createOwner(server), '/team');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'team-no-permission',
    async run({ page, server, openApp }) {
      await openApp(await createEmployee(await createOwner(server)), '/team');
      await page.getByText('Only for the owner').waitFor();
    },
  },
  {
    name: 'team-new-invite',
    async run({ page, server, openApp }) {
      await openTeam({ page, server, openApp });
      await page.getByRole('button', { name: 'Invite an employee' }).click();
      await page.getByRole('switch', { name: 'Edit receipts' }).check();
    },
  },
  {
    name: 'team-invite-revoke',
    async run({ page, server, openApp }) {
      await openInvite({ page, server, openApp });
      await page.getByRole('button', { name: 'Revoke invite' }).click();
      await page.getByText('Revoke this invite?').waitFor();
    },
  },
  {
    name: 'team-invite-used',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const invite = await createInvite(owner);
      await joinBusiness(await signIn(server), invite.inviteCode);
      await openApp(owner, `/team/invites/${invite.id}`);
      await page.getByText('This invite is no longer open').waitFor();
    },
  },
  {
    name: 'team-member-remove',
    async run({ page, server, openApp }) {
      await openMember({ page, server, openApp });
      await page.getByRole('button', { name: 'Remove from team' }).click();
      await page.getByText('Remove Ece Kaya?').waitFor();
    },
  },
  {
    name: 'team-member-removed',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const employee = await createEmployee(owner);
      await removeEmployee(owner, employee);
      await openApp(owner, `/team/members/${employee.member.id}`);
      await page.getByText('No longer on the team').waitFor();
    },
  },
];
