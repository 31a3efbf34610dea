import { randomUUID } from 'node:crypto';
import {
  cancelReceiptEndpoint,
  changeReceiptStatusEndpoint,
  correctReceiptCustomerEndpoint,
  getReceiptEndpoint,
} from '@shoe-repair/contract/receipts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import {
  buildCustomerContact,
  buildItem,
  buildPayment,
  buildReceipt,
} from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { renderReceipt } from '../support/render-receipt';

async function selectMenuAction(user, name) {
  await user.press(screen.getByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: new RegExp(name) }));
}

describe('content', () => {
  test('shows an error when the receipt does not exist', async () => {
    const api = createFakeApi();
    api.reject(getReceiptEndpoint, 'notFound');

    await renderApp({ url: `/receipts/${randomUUID()}`, api });

    expect(await screen.findByText(/This could not be found/)).toBeOnTheScreen();
  });

  test.each([
    [8_500, 'Discount', '-$15.00'],
    [12_000, 'Surcharge', '$20.00'],
  ])('an item price of %i on services of 10000 adds a %s line', async (price, label, amount) => {
    const item = { ...buildItem({ price: 10_000 }), price, isPriceOverridden: true };

    await renderReceipt(buildReceipt({ items: [item], total: price }));

    expect(screen.getByText(label).parent).toHaveTextContent(label + amount);
  });

  test('numbers the items of a receipt that has several', async () => {
    await renderReceipt(buildReceipt({ items: [buildItem(), buildItem({ description: 'Belt' })] }));

    const itemCard = screen.getByText('Item 2 of 2').parent.parent;
    expect(itemCard).toHaveTextContent(/Belt/);
  });

  test.each([
    ['Lena', '2027-01-09T15:42:00Z', 'Lena · 10:42 AM'],
    ['Lena', '2027-01-09T01:30:00Z', 'Lena · Jan 8, 8:30 PM'],
    [null, '2026-12-30T15:42:00Z', 'Former employee · Dec 30, 2026, 10:42 AM'],
  ])('attributes an event by %s at %s as "%s"', async (memberName, createdAt, expected) => {
    const event = { id: randomUUID(), memberName, createdAt, change: { type: 'created' } };

    await renderReceipt(buildReceipt({ events: [event] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    const { user, dependencies } = await renderReceipt(buildReceipt());

    await user.press(screen.getByRole('button', { name: 'Call Maria Lopez' }));

    expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith('tel:+12125550147');
  });
});

describe('status', () => {
  test('reopens a ready receipt', async () => {
    const receipt = buildReceipt({ status: 'ready' });
    const { api, user } = await renderReceipt(receipt);
    api.respond(changeReceiptStatusEndpoint, ({ status }) => ({ ...receipt, status, version: 2 }));

    await selectMenuAction(user, 'Reopen');

    expect(await screen.findByRole('button', { name: 'Mark ready' })).toBeOnTheScreen();
  });

  test('reports and shows a cancellation that another device made first', async () => {
    const receipt = buildReceipt();
    const { api, user } = await renderReceipt(receipt);
    api.reject(changeReceiptStatusEndpoint, 'invalidStatus');
    api.respond(getReceiptEndpoint, { ...receipt, status: 'cancelled', balance: 0, version: 2 });

    await user.press(screen.getByRole('button', { name: 'Mark ready' }));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText(/just changed on another device/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test.each([
    ['Edit receipt', 'Ask the owner for permission to edit receipts.'],
    ['Cancel receipt', 'Ask the owner for permission to edit receipts.'],
    ['Correct name or phone', 'Ask the owner or whoever took this receipt in.'],
  ])('%s states the restriction to an employee without permission', async (label, explanation) => {
    const account = buildAccount({ member: { role: 'employee' } });
    const { user } = await renderReceipt(buildReceipt({ createdBy: randomUUID() }), { account });

    await user.press(screen.getByRole('button', { name: 'More actions' }));

    expect(
      await screen.findByRole('button', { name: `${label} ${explanation}` }),
    ).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  const payments = [buildPayment({ amount: 3_000, method: 'card' })];

  test('refunds the deposit by the method that it was paid with', async () => {
    const { api, user } = await renderReceipt(buildReceipt({ paidAmount: 3_000, payments }));
    await selectMenuAction(user, 'Cancel receipt');

    await user.press(await screen.findByRole('button', { name: 'Refund $30.00 and cancel' }));

    expect(api.getRequests(cancelReceiptEndpoint)).toMatchObject([
      { version: 1, refund: { amount: 3_000, method: 'card' } },
    ]);
  });

  test('Keep deposit cancels without a refund', async () => {
    const { api, user } = await renderReceipt(buildReceipt({ paidAmount: 3_000, payments }));
    await selectMenuAction(user, 'Cancel receipt');

    await user.press(await screen.findByRole('radio', { name: /Keep deposit/ }));
    await user.press(screen.getByRole('button', { name: 'Cancel receipt' }));

    expect(api.getRequests(cancelReceiptEndpoint)).toMatchObject([{ refund: null }]);
  });
});

describe('customer correction', () => {
  test('saves the corrected name and returns to the receipt', async () => {
    const receipt = buildReceipt();
    const { api, user } = await renderReceipt(receipt);
    api.respond(correctReceiptCustomerEndpoint, { ...receipt, version: 2 });
    await selectMenuAction(user, 'Correct name or phone');

    await user.paste(await screen.findByLabelText('Name'), 'María López');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(screen).toHavePathname(`/receipts/${receipt.id}`));
    expect(api.getRequests(correctReceiptCustomerEndpoint)).toMatchObject([
      { customer: { name: 'María López', phone: '+12125550147' } },
    ]);
  });

  test('a save that finishes after the form was discarded does not close the receipt', async () => {
    const receipt = buildReceipt();
    const { api, user } = await renderReceipt(receipt);
    const resolveCorrection = api.defer(correctReceiptCustomerEndpoint);
    await selectMenuAction(user, 'Correct name or phone');
    await user.paste(await screen.findByLabelText('Name'), 'María López');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(await screen.findByRole('button', { name: 'Discard' }));
    await waitFor(() => expect(screen).toHavePathname(`/receipts/${receipt.id}`));

    await act(() => resolveCorrection({ ...receipt, version: 2 }));

    await screen.findByText('Customer updated.');
    expect(screen).toHavePathname(`/receipts/${receipt.id}`);
  });

  test("another customer's number offers to move the receipt to them", async () => {
    const customer = buildCustomerContact({ name: 'Jonas Weber', phone: '+12125550199' });
    const receipt = buildReceipt();
    const { api, user } = await renderReceipt(receipt);
    api.reject(correctReceiptCustomerEndpoint, 'phoneInUse', { customer });
    await selectMenuAction(user, 'Correct name or phone');
    await user.paste(await screen.findByLabelText('Phone'), '212 555 0199');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('This number belongs to Jonas Weber');

    api.respond(correctReceiptCustomerEndpoint, { ...receipt, customer, version: 2 });
    await user.press(screen.getByRole('button', { name: /Move receipt/ }));

    await screen.findByText('Receipt moved.');
    expect(api.getRequests(correctReceiptCustomerEndpoint)[1].customer).toEqual({
      id: customer.id,
    });
  });
});

test("a link to correct the customer of a colleague's receipt explains the missing permission", async () => {
  const api = createFakeApi();
  const receipt = buildReceipt({ createdBy: randomUUID() });
  api.respond(getReceiptEndpoint, receipt);
  const account = buildAccount({ member: { role: 'employee', permissions: [] } });

  await renderApp({ url: `/receipts/${receipt.id}/customer`, api, account });

  expect(await screen.findByText('You cannot add or edit customers')).toBeOnTheScreen();
});
