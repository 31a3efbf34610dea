import {
  createCustomerEndpoint,
  getCustomerEndpoint,
  updateCustomerEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildCustomer } from '../support/builders/build-customer';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const account = buildAccount({ business: { plan: 'premium' } });
const MARIA = buildCustomer({ version: 3 });

async function renderFilledNewForm(phone = '212 555 0147') {
  const app = await renderApp({ url: '/customers/new', account });
  await app.user.paste(await screen.findByLabelText('Name'), 'Maria Lopez');
  await app.user.paste(screen.getByLabelText('Phone'), phone);
  return app;
}

async function renderEditFormWithNotes(notes) {
  const api = createFakeApi();
  api.respond(getCustomerEndpoint, MARIA);
  const app = await renderApp({ url: `/customers/${MARIA.id}`, api, account });
  await app.user.press(await screen.findByRole('button', { name: 'Edit customer' }));
  await app.user.paste(await screen.findByLabelText('Notes'), notes);
  return app;
}

test('adds a customer and opens their page', async () => {
  const { api, user } = await renderFilledNewForm();
  api.respond(createCustomerEndpoint, MARIA);

  await pressButton(user, 'Save');

  await waitFor(() => expect(screen).toHavePathname(`/customers/${MARIA.id}`));
  expect(api.getRequests(createCustomerEndpoint)).toMatchObject([
    { name: 'Maria Lopez', phone: '+12125550147', notes: null },
  ]);
});

test('explains an invalid phone', async () => {
  const { user } = await renderFilledNewForm('212 555');

  await pressButton(user, 'Save');

  expect(await screen.findByText('This phone number is too short.')).toBeOnTheScreen();
});

test('names the customer who has the phone and opens them', async () => {
  const { api, user } = await renderFilledNewForm();
  const customer = buildCustomer({ name: 'Jonas Weber' });
  api.reject(createCustomerEndpoint, 'phoneInUse', { customer });
  await pressButton(user, 'Save');
  await screen.findByText('This number belongs to Jonas Weber');

  await user.press(screen.getByRole('button', { name: 'Open that customer' }));

  expect(screen).toHavePathname(`/customers/${customer.id}`);
});

test('a retry sends the same id', async () => {
  const { api, user } = await renderFilledNewForm();
  api.reject(createCustomerEndpoint, 'networkUnavailable');
  await pressButton(user, 'Save');
  await screen.findByText(/The server cannot be reached/);

  await pressButton(user, 'Save');

  const [firstRequest, secondRequest] = api.getRequests(createCustomerEndpoint);
  expect(secondRequest).toEqual(firstRequest);
});

test('updates the customer that an unacknowledged attempt created', async () => {
  const { api, user } = await renderFilledNewForm();
  api.reject(createCustomerEndpoint, 'idConflict', { customer: { ...MARIA, name: 'Maria' } });
  await pressButton(user, 'Save');
  await screen.findByText(/Save again to replace them/);

  await pressButton(user, 'Save');

  expect(api.getRequests(updateCustomerEndpoint)).toMatchObject([
    { customerId: MARIA.id, name: 'Maria Lopez' },
  ]);
});

test('the page shows the edit after saving', async () => {
  const { api, user } = await renderEditFormWithNotes('Leather soles');
  api.respond(updateCustomerEndpoint, ({ notes }) => ({ ...MARIA, notes, version: 4 }));
  api.defer(getCustomerEndpoint);

  await pressButton(user, 'Save');

  expect(await screen.findByText('Leather soles')).toBeOnTheScreen();
});

test('sends the version that the form opened with, despite a background refetch', async () => {
  const { api, user, setOnline } = await renderEditFormWithNotes('Leather soles');
  api.respond(getCustomerEndpoint, { ...MARIA, name: 'Maria Garcia', version: 4 });
  await setOnline(false);
  await setOnline(true);
  await screen.findByText('Maria Garcia', { includeHiddenElements: true });

  await pressButton(user, 'Save');

  expect(api.getRequests(updateCustomerEndpoint)).toMatchObject([{ version: 3 }]);
});

describe("after another device's edit", () => {
  async function renderConflict() {
    const app = await renderEditFormWithNotes('Leather soles');
    const customer = { ...MARIA, name: 'Maria Garcia', notes: 'Rubber soles', version: 4 };
    app.api.reject(updateCustomerEndpoint, 'versionConflict', { customer });
    await pressButton(app.user, 'Save');
    await screen.findByText(/Save again to replace them/);
    return app;
  }

  test('shows the stored notes beside the typed ones', async () => {
    await renderConflict();

    expect(screen.getByText('Rubber soles')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Leather soles');
  });

  test("the next save keeps that device's changes to the other fields", async () => {
    const { api, user } = await renderConflict();

    await pressButton(user, 'Save');

    expect(api.getRequests(updateCustomerEndpoint).at(-1)).toMatchObject({
      name: 'Maria Garcia',
      notes: 'Leather soles',
      version: 4,
    });
  });
});

test('asks before discarding input', async () => {
  const { user } = await renderEditFormWithNotes('Leather soles');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('disables Save offline', async () => {
  const { setOnline } = await renderFilledNewForm();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('names the permission that an employee lacks', async () => {
  const employee = buildAccount({ business: { plan: 'premium' }, member: { role: 'employee' } });

  await renderApp({ url: `/customers/${MARIA.id}/edit`, account: employee });

  expect(
    await screen.findByText('Ask the owner to turn on “Manage customers” for you.'),
  ).toBeOnTheScreen();
});
