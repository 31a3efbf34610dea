import {
  eraseCustomerEndpoint,
  previewCustomerErasureEndpoint,
} from '@shoe-repair/contract/customer-erasure';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildCustomerContact, buildReceipt } from '../support/builders/build-receipt';
import { renderReceipt } from '../support/render-receipt';

async function openMenu(receipt, renderOptions) {
  const app = await renderReceipt(receipt, renderOptions);
  await app.user.press(screen.getByRole('button', { name: 'More actions' }));
  await screen.findByRole('button', { name: 'Print tags' });
  return app;
}

async function eraseFromReceipt(receipt) {
  const app = await openMenu(receipt);
  app.api.respond(eraseCustomerEndpoint, {});
  await app.user.press(screen.getByRole('button', { name: 'Erase customer' }));
  await app.user.press(await screen.findByRole('button', { name: 'Erase for good' }));
  await screen.findByText('The customer was erased.');
  return app;
}

test('erases the customer of a receipt on the Free plan', async () => {
  const receipt = buildReceipt();

  const { api } = await eraseFromReceipt(receipt);

  expect(api.getRequests(eraseCustomerEndpoint)).toEqual([{ customerId: receipt.customer.id }]);
});

test('clears the cached images after an erasure', async () => {
  const { dependencies } = await eraseFromReceipt(buildReceipt());

  expect(dependencies.clearImageCache).toHaveBeenCalledTimes(1);
});

test('warns of active receipts and a balance', async () => {
  const { api, user } = await openMenu(buildReceipt());
  api.respond(previewCustomerErasureEndpoint, { activeReceiptCount: 2, balance: 7_000 });

  await user.press(screen.getByRole('button', { name: 'Erase customer' }));

  expect(
    await screen.findByText('2 jobs have not been picked up. This customer still owes $70.00.'),
  ).toBeOnTheScreen();
});

test('does not offer erasure to an employee', async () => {
  await openMenu(buildReceipt(), { account: buildAccount({ member: { role: 'employee' } }) });

  expect(screen.queryByText('Erase customer')).toBeNull();
});

test('offers no customer actions once the customer is erased', async () => {
  const customer = buildCustomerContact({ name: 'Erased customer', phone: null, isErased: true });

  await openMenu(buildReceipt({ customer, status: 'cancelled' }));

  expect(screen.queryAllByText(/Erase customer|Correct name or phone|Take in again/)).toEqual([]);
});
