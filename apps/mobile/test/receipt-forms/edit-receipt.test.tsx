import { editReceiptEndpoint, getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { pickPhotos } from '../photos/pick-photos';
import { buildAccount } from '../support/builders/build-account';
import { buildItem, buildPhoto, buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { ARCHIVED_SERVICE, renderReceiptForm } from './render-receipt-form';

function renderEditForm(receipt, options = {}) {
  const api = createFakeApi();
  api.respond(getReceiptEndpoint, receipt);
  return renderReceiptForm({ url: `/receipts/${receipt.id}/edit`, api, ...options });
}

test('on the Free plan, an edit keeps every item with its price and photos', async () => {
  const photo = buildPhoto();
  const items = [
    buildItem({ description: 'Boots', photos: [photo] }),
    buildItem({ description: 'Belt', price: 1_250, isPriceOverridden: true }),
  ];
  const { api, fillField, pressButton } = await renderEditForm(buildReceipt({ items }));

  await fillField('Notes', 'Suede');
  await pressButton('Save changes');

  expect(api.getRequests(editReceiptEndpoint)[0].items).toMatchObject([
    { description: 'Boots', price: null, photoIds: [photo.id] },
    { description: 'Belt', price: 1_250 },
  ]);
});

test('shows an archived service that is on the item', async () => {
  const services = [{ serviceId: ARCHIVED_SERVICE.id, name: 'Waxing', price: 900 }];

  await renderEditForm(buildReceipt({ items: [buildItem({ services })] }));

  expect(await screen.findByRole('checkbox', { name: /Waxing.*\$9/ })).toBeChecked();
});

test('adding an item on the Free plan opens the Paywall', async () => {
  const { pressButton } = await renderEditForm(buildReceipt());

  await pressButton('Add another item');

  expect(screen).toHavePathname('/paywall');
});

test('adds an item on Premium', async () => {
  const account = buildAccount({ business: { plan: 'premium' } });
  const { api, user, pressButton } = await renderEditForm(buildReceipt(), { account });

  await pressButton('Add another item');
  await user.paste(screen.getAllByLabelText('Description')[1], 'Belt');
  await pressButton('Save changes');

  expect(api.getRequests(editReceiptEndpoint)[0].items).toMatchObject([
    { description: null },
    { description: 'Belt' },
  ]);
});

test('removing the first item leaves the second unchanged', async () => {
  const items = [
    buildItem({ description: 'Boots' }),
    buildItem({ description: 'Belt', price: 900 }),
  ];
  const { api, pressButton } = await renderEditForm(buildReceipt({ items }));

  await pressButton('Remove item 1');
  await pressButton('Remove item');
  await waitForElementToBeRemoved(() => screen.getByDisplayValue('Boots', { hidden: true }));
  await pressButton('Save changes');

  expect(api.getRequests(editReceiptEndpoint)[0].items).toMatchObject([
    { id: items[1].id, description: 'Belt', services: [{ price: 900 }] },
  ]);
});

test('a total below the paid amount sends the refund with its method', async () => {
  const receipt = buildReceipt({ total: 10_000, paidAmount: 10_000 });
  const { api, user, fillField, pressButton } = await renderEditForm(receipt);

  await fillField('Price', '80');
  await pressButton('Save changes');
  await user.press(await screen.findByRole('radio', { name: 'Card' }));
  await pressButton('Refund and save');

  await waitFor(() =>
    expect(api.getRequests(editReceiptEndpoint)).toMatchObject([
      { refund: { amount: 2_000, method: 'card' } },
    ]),
  );
});

test('an item that was handed over alone cannot be removed', async () => {
  await renderEditForm(buildReceipt({ items: [buildItem({ status: 'handedOver' }), buildItem()] }));

  await screen.findByRole('button', { name: 'Remove item 2' });

  expect(screen.queryByRole('button', { name: 'Remove item 1' })).toBeNull();
});

test('an item that was handed over alone has no description or service fields', async () => {
  const items = [buildItem({ description: 'Boots', status: 'handedOver' }), buildItem()];

  await renderEditForm(buildReceipt({ items }));

  expect(await screen.findAllByRole('checkbox', { name: /Dyeing/ })).toHaveLength(1);
  expect(screen.getAllByLabelText('Description')).toHaveLength(1);
  expect(screen.getByText('Boots')).toBeOnTheScreen();
});

test('an item that another device handed over gets its stored description back', async () => {
  const [boots, belt] = [buildItem({ description: 'Boots' }), buildItem({ description: 'Belt' })];
  const receipt = buildReceipt({ items: [boots, belt] });
  const { api, user, pressButton } = await renderEditForm(receipt);
  await user.paste((await screen.findAllByLabelText('Description'))[0], 'Red boots');
  const items = [{ ...boots, status: 'handedOver' }, belt];
  api.respond(getReceiptEndpoint, { ...receipt, version: 2, items });
  api.reject(editReceiptEndpoint, 'versionConflict');
  await pressButton('Save changes');
  await screen.findByText(/^This item was handed over/);

  await pressButton('Save changes');

  expect(api.getRequests(editReceiptEndpoint)[1].items[0].description).toBe('Boots');
});

test('refuses a higher price after handover', async () => {
  const { fillField } = await renderEditForm(buildReceipt({ total: 10_000, status: 'handedOver' }));

  await fillField('Price', '100.01');

  expect(screen.getByText('After handover, the price can only be lowered.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test.each(['versionConflict', 'idConflict'])(
  'after %s, the next save has the typed input on top of the latest version',
  async (code) => {
    const receipt = buildReceipt();
    const { api, fillField, pressButton } = await renderEditForm(receipt);
    await fillField('Notes', 'Suede');
    const items = [...receipt.items, buildItem({ description: 'Belt' })];
    api.respond(getReceiptEndpoint, { ...receipt, version: 2, items });
    api.reject(editReceiptEndpoint, code);
    await pressButton('Save changes');
    await screen.findByText(/This receipt changed in the meantime/);

    await pressButton('Save changes');

    const [first, second] = api.getRequests(editReceiptEndpoint);
    expect(second).toMatchObject({
      version: 2,
      notes: 'Suede',
      items: [{}, { description: 'Belt' }],
    });
    expect(second.eventId).not.toBe(first.eventId);
  },
);

test("refuses more than 8 photos after a merge with another device's photos", async () => {
  const receipt = buildReceipt();
  const { api, user, dependencies, pressButton } = await renderEditForm(receipt);
  await pickPhotos({ user, dependencies }, ['a.jpg']);
  const items = [{ ...receipt.items[0], photos: Array.from({ length: 8 }, () => buildPhoto()) }];
  api.respond(getReceiptEndpoint, { ...receipt, version: 2, items });
  api.reject(editReceiptEndpoint, 'versionConflict');
  await pressButton('Save changes');
  await screen.findByText(/This receipt changed in the meantime/);

  await pressButton('Save changes');

  expect(await screen.findByText('Too many photos. Remove some.')).toBeOnTheScreen();
});

test('explains that editing needs a permission', async () => {
  const account = buildAccount({ member: { role: 'employee', permissions: [] } });

  await renderEditForm(buildReceipt(), { account });

  expect(await screen.findByText('You cannot edit receipts')).toBeOnTheScreen();
});
