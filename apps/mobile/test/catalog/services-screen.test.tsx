import { getAccountEndpoint } from '@shoe-repair/contract/account';
import {
  createServiceEndpoint,
  listServicesEndpoint,
  updateServiceEndpoint,
} from '@shoe-repair/contract/catalog';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import { buildService } from '../support/builders/build-service';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const HALF_SOLE = buildService({ name: 'Half-sole', listPrice: 6_000 });
const ARCHIVED_DYEING = buildService({ name: 'Dyeing', archived: true });

function renderServices({ services = [HALF_SOLE], member = {} } = {}) {
  const api = createFakeApi();
  api.respond(listServicesEndpoint, buildPage(services));
  return renderApp({ url: '/services', api, account: buildAccount({ member }) });
}

async function fillNewService(user, name) {
  await user.press(await screen.findByRole('button', { name: 'Add service' }));
  await user.paste(await screen.findByLabelText('Service name'), name);
}

async function editHalfSolePrice(user, priceText) {
  await user.press(await screen.findByRole('button', { name: /Half-sole/ }));
  await user.paste(await screen.findByLabelText('List price'), priceText);
}

test('shows a skeleton while the services load', async () => {
  await renderApp({ url: '/services' });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the services after an error', async () => {
  const api = createFakeApi();
  api.reject(listServicesEndpoint, 'internalError');
  const { user } = await renderApp({ url: '/services', api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respond(listServicesEndpoint, buildPage([HALF_SOLE]));

  await user.press(retryButton);

  expect(await screen.findByText('$60.00')).toBeOnTheScreen();
});

test('lists a service after it is added', async () => {
  const { api, user } = await renderServices();
  const zipperRepair = buildService({ name: 'Zipper repair' });
  await fillNewService(user, 'Zipper repair');
  api.respond(createServiceEndpoint, zipperRepair);
  api.respond(listServicesEndpoint, buildPage([HALF_SOLE, zipperRepair]));

  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: /Zipper repair/ })).toBeOnTheScreen();
});

test('a price edit does not send the name', async () => {
  const { api, user } = await renderServices();
  await editHalfSolePrice(user, '62.50');

  await pressButton(user, 'Save');

  expect(api.getRequests(updateServiceEndpoint)).toEqual([
    { serviceId: HALF_SOLE.id, listPrice: 6_250, language: 'en' },
  ]);
});

test('a rename does not send the price', async () => {
  const { api, user } = await renderServices();
  await user.press(await screen.findByRole('button', { name: /Half-sole/ }));
  await user.paste(await screen.findByLabelText('Service name'), 'Rubber half-sole');

  await pressButton(user, 'Save');

  expect(api.getRequests(updateServiceEndpoint)).toEqual([
    { serviceId: HALF_SOLE.id, name: 'Rubber half-sole', language: 'en' },
  ]);
});

test('explains an invalid price', async () => {
  const { user } = await renderServices();
  await editHalfSolePrice(user, '-5');

  await pressButton(user, 'Save');

  expect(await screen.findByText('The amount cannot be negative.')).toBeOnTheScreen();
});

test.each([
  [false, 'You already have a service with this name.'],
  [true, 'An archived service has this name. Restore it from Archived instead.'],
])('explains a duplicate name when archived is %s', async (archived, expectedMessage) => {
  const { api, user } = await renderServices();
  api.reject(createServiceEndpoint, 'serviceNameInUse', { archived });
  await fillNewService(user, 'Dyeing');

  await pressButton(user, 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an edit after a lost response updates the service that was created', async () => {
  const { api, user } = await renderServices();
  api.reject(createServiceEndpoint, 'networkUnavailable');
  await fillNewService(user, 'Zipper repair');
  await pressButton(user, 'Save');
  await screen.findByText('The server cannot be reached. Check your connection.');
  api.reject(createServiceEndpoint, 'idConflict');
  await user.paste(screen.getByLabelText('List price'), '18');

  await pressButton(user, 'Save');

  const [{ id }] = api.getRequests(createServiceEndpoint);
  expect(api.getRequests(updateServiceEndpoint)).toMatchObject([
    { serviceId: id, listPrice: 1_800 },
  ]);
});

test('closing a filled sheet asks first', async () => {
  const { user } = await renderServices();
  await fillNewService(user, 'Zipper repair');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Discard closes the filled sheet', async () => {
  const { user } = await renderServices();
  await fillNewService(user, 'Zipper repair');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(screen.queryByLabelText('Service name')).toBeNull());
});

test('going offline disables Save and keeps the input', async () => {
  const { user, setOnline } = await renderServices();
  await fillNewService(user, 'Zipper repair');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByLabelText('Service name')).toHaveDisplayValue('Zipper repair');
});

test('archives a service', async () => {
  const { api, user } = await renderServices();
  await user.press(await screen.findByRole('button', { name: /Half-sole/ }));

  await user.press(await screen.findByRole('button', { name: 'Archive' }));

  expect(api.getRequests(updateServiceEndpoint)).toMatchObject([
    { serviceId: HALF_SOLE.id, archived: true },
  ]);
});

test('restoring the last archived service returns to the offered services', async () => {
  const { api, user } = await renderServices({ services: [HALF_SOLE, ARCHIVED_DYEING] });
  const restoredDyeing = { ...ARCHIVED_DYEING, archived: false };
  await user.press(await screen.findByRole('radio', { name: /Archived/ }));
  api.respond(updateServiceEndpoint, restoredDyeing);
  api.respond(listServicesEndpoint, buildPage([HALF_SOLE, restoredDyeing]));

  await user.press(await screen.findByRole('button', { name: 'Restore Dyeing' }));

  expect(await screen.findByRole('button', { name: /Half-sole/ })).toBeOnTheScreen();
});

test('says when every service is archived', async () => {
  await renderServices({ services: [ARCHIVED_DYEING] });

  expect(await screen.findByText('Every service is archived')).toBeOnTheScreen();
});

test('is read-only without manageServices and says why', async () => {
  await renderServices({ member: { role: 'employee' } });

  expect(await screen.findByText('$60.00')).toBeOnTheScreen();
  expect(screen.getByText(/ask the owner for permission/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Half-sole|Add service/ })).toBeNull();
});

test('a save after the permission was revoked reports the permission change', async () => {
  const { api, user } = await renderServices({
    member: { role: 'employee', permissions: ['manageServices'] },
  });
  await editHalfSolePrice(user, '65');
  api.reject(updateServiceEndpoint, 'permissionRequired');
  api.respond(getAccountEndpoint, buildAccount({ member: { role: 'employee' } }));

  await pressButton(user, 'Save');

  expect(await screen.findByText(/The owner changed your permissions/)).toBeOnTheScreen();
});
