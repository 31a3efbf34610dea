import { declarePhotosEndpoint } from '@shoe-repair/contract/photos';
import { createReceiptEndpoint, getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen, waitFor } from '@testing-library/react-native';
import { pickPhotos } from '../photos/pick-photos';
import { buildAccount } from '../support/builders/build-account';
import { buildItem, buildReceipt } from '../support/builders/build-receipt';
import { simulateAndroidBack } from '../support/simulate-android-back';
import { renderReceiptForm, SAVED_CUSTOMER, SAVED_CUSTOMER_QUERY } from './render-receipt-form';

async function renderFilledForm(options = {}) {
  const form = await renderReceiptForm({
    url: `/receipts/new?${SAVED_CUSTOMER_QUERY}`,
    ...options,
  });
  form.api.respond(createReceiptEndpoint, ({ id, pickupDate }) =>
    buildReceipt({ id, pickupDate, customer: SAVED_CUSTOMER }),
  );
  await form.toggleCheckbox(/Half-sole/);
  return form;
}

async function restartApp({ dependencies: { keyValueStorage } }, url) {
  await screen.unmount();
  return renderReceiptForm({ url, dependencies: { keyValueStorage } });
}

/** The server has the form's receipt, as number 42 with a total of 25 and no photos. */
function arrangeIdConflict(api) {
  api.reject(createReceiptEndpoint, 'idConflict');
  api.respond(getReceiptEndpoint, ({ receiptId }) => {
    const items = [buildItem({ id: api.getRequests(createReceiptEndpoint)[0].items[0].id })];
    return buildReceipt({ id: receiptId, number: 42, total: 2_500, items });
  });
}

afterEach(() => jest.restoreAllMocks());

test('Save opens the share preview', async () => {
  const { api, pressButton } = await renderFilledForm();

  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/share'));
  const [{ id }] = api.getRequests(createReceiptEndpoint);
  expect(screen).toHaveSearchParams({ receiptIds: id, kind: 'receipt' });
});

test('the next receipt of a batch keeps the customer and the dates, and clears the rest', async () => {
  const { api, user, pressButton, toggleCheckbox, fillField } = await renderFilledForm();
  await user.press(screen.getByRole('radio', { name: 'Tomorrow' }));
  await pressButton('Add note');
  await fillField('Notes', 'Suede');
  await fillField('Paid now', '30');
  await pressButton('Save and next pair');
  await screen.findByText('Saved so far');

  await toggleCheckbox(/Heel replacement/);
  await pressButton('Save');

  expect(api.getRequests(createReceiptEndpoint)[1]).toMatchObject({
    customer: { id: SAVED_CUSTOMER.id },
    pickupDate: '2027-01-10',
    notes: null,
    items: [{ services: [{ price: 4_000 }] }],
    payment: null,
  });
});

test('the share preview after the last receipt covers the batch', async () => {
  const { api, pressButton, toggleCheckbox } = await renderFilledForm();
  await pressButton('Save and next pair');
  await screen.findByText('Saved so far');
  await toggleCheckbox(/Heel replacement/);

  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/share'));
  const [first, second] = api.getRequests(createReceiptEndpoint);
  expect(screen).toHaveSearchParams({ receiptIds: `${first.id},${second.id}`, kind: 'receipt' });
});

test('closing the empty next form shares the saved receipts', async () => {
  const { pressButton } = await renderFilledForm();
  await pressButton('Save and next pair');
  await screen.findByText('Saved so far');

  await pressButton('Close');

  expect(screen).toHavePathname('/share');
});

test("Android's back button after Save and next pair shares the saved receipts", async () => {
  const { pressButton } = await renderFilledForm();
  const pressAndroidBack = simulateAndroidBack();
  await pressButton('Save and next pair');
  await screen.findByText('Saved so far');

  await pressAndroidBack();

  expect(screen).toHavePathname('/share');
});

test('Save is disabled offline and the input is kept', async () => {
  const { setOnline } = await renderFilledForm();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /Half-sole/ })).toBeChecked();
});

test('after a lost response and a restart, Save repeats the same request', async () => {
  const form = await renderFilledForm();
  form.api.reject(createReceiptEndpoint, 'networkUnavailable');
  await form.fillField('Paid now', '30');
  await form.pressButton('Save');

  const restartedApp = await restartApp(form, '/');
  await restartedApp.pressButton('Continue');
  await restartedApp.pressButton('Save');

  const [firstRequest] = form.api.getRequests(createReceiptEndpoint);
  expect(restartedApp.api.getRequests(createReceiptEndpoint)).toEqual([firstRequest]);
});

test('a saved form is not restored', async () => {
  const form = await renderFilledForm();
  await form.pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/share'));

  await restartApp(form, '/receipts/new');

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).not.toBeChecked();
});

test('a discarded form is not restored', async () => {
  const form = await renderFilledForm();
  await form.pressButton('Close');
  await form.pressButton('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));

  await restartApp(form, '/receipts/new');

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).not.toBeChecked();
});

test('closing a restored form asks first', async () => {
  const { pressButton } = await restartApp(await renderFilledForm(), '/receipts/new');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an id conflict shows what was saved', async () => {
  const { api, pressButton } = await renderFilledForm();
  arrangeIdConflict(api);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Update receipt 42' })).toBeOnTheScreen();
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
});

test('after an id conflict, a separate receipt gets new ids and the same input', async () => {
  const { api, pressButton } = await renderFilledForm();
  arrangeIdConflict(api);
  await pressButton('Save');

  await pressButton('Save as a separate receipt');

  await waitFor(() => expect(api.getRequests(createReceiptEndpoint)).toHaveLength(2));
  const [first, second] = api.getRequests(createReceiptEndpoint);
  expect(second.id).not.toBe(first.id);
  expect(second.items[0].id).not.toBe(first.items[0].id);
  expect(second.items[0].services).toMatchObject([{ price: 6_000 }]);
});

test('after an id conflict, a member without editReceipts still adds the newer photos', async () => {
  const account = buildAccount({ member: { role: 'employee', permissions: [] } });
  const { api, user, dependencies, pressButton } = await renderFilledForm({ account });
  await pickPhotos({ user, dependencies }, ['a.jpg']);
  arrangeIdConflict(api);
  await pressButton('Save');

  await pressButton('Update receipt 42');

  const [{ items }] = api.getRequests(createReceiptEndpoint);
  expect(api.getRequests(declarePhotosEndpoint)).toMatchObject([{ photoIds: items[0].photoIds }]);
});
