import {
  createInviteEndpoint,
  listInvitesEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  revokeInviteEndpoint,
  updateMemberEndpoint,
} from '@shoe-repair/contract/team';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildMember } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const EMPLOYEE = buildMember({
  id: '00000000-0000-4000-8000-0000000000e1',
  name: 'Ece Kaya',
  role: 'employee',
  permissions: ['editReceipts'],
});
const INVITE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  inviteCode: 'K7MP4XWA',
  permissions: [],
  expiresAt: '2027-01-16T15:00:00.000Z',
};
const MEMBER_URL = `/team/members/${EMPLOYEE.id}`;
const INVITE_URL = `/team/invites/${INVITE.id}`;
const NETWORK_ERROR_MESSAGE = 'The server cannot be reached. Check your connection.';

function renderTeam({ url = '/team', employees = [EMPLOYEE], invites = [INVITE] } = {}) {
  const api = createFakeApi();
  api.respond(listMembersEndpoint, buildPage([buildMember(), ...employees]));
  api.respond(listInvitesEndpoint, buildPage(invites));
  return renderApp({ url, api });
}

test('explains teams to an owner without employees or invites', async () => {
  await renderTeam({ employees: [], invites: [] });

  expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
});

test('an employee who opens a link to the team is told that it is for the owner', async () => {
  await renderApp({ url: '/team', account: buildAccount({ member: { role: 'employee' } }) });

  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
});

test('creates an invite with the chosen permissions and opens it', async () => {
  const { api, user } = await renderTeam({ invites: [] });
  api.respond(createInviteEndpoint, INVITE);
  await pressButton(user, 'Invite an employee');
  await user.press(await screen.findByRole('switch', { name: 'See reports' }));

  await pressButton(user, 'Create invite code');

  await waitFor(() => expect(screen).toHavePathname(INVITE_URL));
  expect(api.getRequests(createInviteEndpoint)).toMatchObject([{ permissions: ['viewReports'] }]);
});

test('a second attempt to create an invite sends the same id', async () => {
  const { api, user } = await renderTeam();
  api.reject(createInviteEndpoint, 'networkUnavailable');
  await pressButton(user, 'Invite an employee');
  await pressButton(user, 'Create invite code');
  await screen.findByText(NETWORK_ERROR_MESSAGE);

  await pressButton(user, 'Create invite code');

  const [firstRequest, secondRequest] = api.getRequests(createInviteEndpoint);
  expect(secondRequest).toHaveProperty('id', firstRequest.id);
});

test('shares the invite code through the system share sheet', async () => {
  const { dependencies, user } = await renderTeam({ url: INVITE_URL });

  await pressButton(user, 'Share invite');

  expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Join Corner Cobbler .* K7MP-4XWA$/),
  });
});

test('copies the invite code', async () => {
  const { dependencies, user } = await renderTeam({ url: INVITE_URL });

  await pressButton(user, 'Copy code');

  expect(dependencies.copyToClipboard).toHaveBeenCalledWith('K7MP-4XWA');
});

test('revoking an invite returns to the team without it', async () => {
  const { api, user } = await renderTeam({ employees: [] });
  await pressButton(user, /K7MP-4XWA/);
  await pressButton(user, 'Revoke invite');
  api.respond(revokeInviteEndpoint, {});
  api.respond(listInvitesEndpoint, buildPage([]));

  await pressButton(user, 'Revoke');

  expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
});

test('revoking an invite that was just used says that someone joined', async () => {
  const { api, user } = await renderTeam({ url: INVITE_URL });
  await pressButton(user, 'Revoke invite');
  api.reject(revokeInviteEndpoint, 'inviteAlreadyUsed');
  api.respond(listInvitesEndpoint, buildPage([]));

  await pressButton(user, 'Revoke');

  expect(await screen.findByText('This invite is no longer open')).toBeOnTheScreen();
  expect(await screen.findByText(/Someone has already joined/)).toBeOnTheScreen();
});

test('a switch saves the permission at once', async () => {
  const { api, user } = await renderTeam({ url: MEMBER_URL });

  await user.press(await screen.findByRole('switch', { name: 'Manage services' }));

  expect(api.getRequests(updateMemberEndpoint)).toEqual([
    { memberId: EMPLOYEE.id, permissions: ['editReceipts', 'manageServices'] },
  ]);
});

test('a switch returns to its saved position when saving fails', async () => {
  const { api, user } = await renderTeam({ url: MEMBER_URL });
  api.reject(updateMemberEndpoint, 'networkUnavailable');

  await user.press(await screen.findByRole('switch', { name: 'Manage services' }));

  await screen.findByText(NETWORK_ERROR_MESSAGE);
  expect(
    await screen.findByRole('switch', { name: 'Manage services', checked: false }),
  ).toBeOnTheScreen();
});

test('the switches are disabled offline', async () => {
  const { setOnline } = await renderTeam({ url: MEMBER_URL });
  await screen.findByText('Ece Kaya');

  await setOnline(false);

  expect(screen.getByRole('switch', { name: 'Edit receipts' })).toBeDisabled();
});

test('removing a member asks first', async () => {
  const { api, user } = await renderTeam({ url: MEMBER_URL });

  await pressButton(user, 'Remove from team');

  expect(await screen.findByText('Remove Ece Kaya?')).toBeOnTheScreen();
  expect(api.getRequests(removeMemberEndpoint)).toEqual([]);
});

test('removes a member after the confirmation', async () => {
  const { api, user } = await renderTeam({ url: MEMBER_URL });
  api.respond(removeMemberEndpoint, {});
  await pressButton(user, 'Remove from team');

  await pressButton(user, 'Remove');

  expect(await screen.findByText('Ece Kaya was removed from the team.')).toBeOnTheScreen();
});
