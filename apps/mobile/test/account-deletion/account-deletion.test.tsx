import {
  createDeletionCodeEndpoint,
  getDeletionScheduleEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const ERASURE_AT = '2027-01-16T15:00:00.000Z';
const EMPTY_SCHEDULE = { accountErasureAt: null, businessErasureAt: null };
const OWNER_SCHEDULE = { accountErasureAt: ERASURE_AT, businessErasureAt: ERASURE_AT };
const EMPLOYEE_ACCOUNT = buildAccount({ member: { role: 'employee' } });

function renderDeletion({ schedule = EMPTY_SCHEDULE, ...options } = {}) {
  const api = createFakeApi();
  api.respond(getDeletionScheduleEndpoint, schedule);
  api.respond(createDeletionCodeEndpoint, {});
  return renderApp({ url: '/account-deletion', api, ...options });
}

async function submitCode(user, code) {
  await user.press(await screen.findByRole('button', { name: 'Request deletion' }));
  await user.paste(await screen.findByLabelText('Code'), code);
  await user.press(screen.getByRole('button', { name: 'Delete business and account' }));
}

test.each([
  ['Delete business and account', 'owner', 'All records are erased for good'],
  ['Delete account', 'employee', 'They show “Former employee” instead of your name'],
])('"%s" in My business tells an %s what is erased', async (rowName, role, expectedText) => {
  const account = buildAccount({ member: { role } });
  const { user } = await renderDeletion({ url: '/business', account });

  await user.press(await screen.findByRole('button', { name: rowName }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a user without a business can request deletion', async () => {
  const { user } = await renderDeletion({ url: '/', account: buildAccount({ membership: null }) });

  await user.press(await screen.findByRole('button', { name: 'Delete account' }));

  expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeEnabled();
});

test('shows the erasure time in the business time zone after a valid code', async () => {
  const { api, user } = await renderDeletion();
  api.respond(requestDeletionEndpoint, OWNER_SCHEDULE);

  await submitCode(user, '123 456');

  expect(await screen.findByText(/^Saturday, January 16 at 10:00\sAM$/)).toBeOnTheScreen();
  expect(api.getRequests(requestDeletionEndpoint)).toEqual([{ code: '123456' }]);
});

test('explains a wrong code', async () => {
  const { api, user } = await renderDeletion();
  api.reject(requestDeletionEndpoint, 'invalidSignInCode');

  await submitCode(user, '123456');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

test('does not ask for a code that could not be sent', async () => {
  const { api, user } = await renderDeletion();
  api.reject(createDeletionCodeEndpoint, 'mailUnavailable');

  await user.press(await screen.findByRole('button', { name: 'Request deletion' }));

  expect(await screen.findByText(/The email could not be sent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen();
});

test('withdraws a scheduled deletion', async () => {
  const { api, user } = await renderDeletion({ schedule: OWNER_SCHEDULE });
  api.respond(withdrawDeletionEndpoint, EMPTY_SCHEDULE);

  await user.press(await screen.findByRole('button', { name: 'Withdraw the request' }));

  expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
});

test('disables the request while offline', async () => {
  const { setOnline } = await renderDeletion();
  const requestButton = await screen.findByRole('button', { name: 'Request deletion' });

  await setOnline(false);

  expect(requestButton).toBeDisabled();
});

test.each([
  ['businessErasureAt', /^This business will be deleted on Saturday, January 16/],
  ['accountErasureAt', /^Your account will be deleted on Saturday, January 16/],
])('My business warns an employee of %s', async (fieldName, expectedText) => {
  const schedule = { ...EMPTY_SCHEDULE, [fieldName]: ERASURE_AT };

  await renderDeletion({ url: '/business', account: EMPLOYEE_ACCOUNT, schedule });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
