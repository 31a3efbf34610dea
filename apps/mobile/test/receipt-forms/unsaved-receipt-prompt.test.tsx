import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderReceiptForm, SAVED_CUSTOMER, SAVED_CUSTOMER_QUERY } from './render-receipt-form';

const SAME_CUSTOMER_URL = `/receipts/new?${SAVED_CUSTOMER_QUERY}`;
const OTHER_CUSTOMER_URL =
  '/receipts/new?customerId=7b0c1f52-3a55-4d0e-9c1a-5f2e8d6b4a10&customerName=Jonas%20Weber';

/** Restarts the app at `url` with an unsaved half-sole for Maria Lopez. */
async function renderWithStoredForm(url, api = createFakeApi()) {
  const form = await renderReceiptForm({ url: SAME_CUSTOMER_URL });
  await form.toggleCheckbox(/Half-sole/);
  await screen.unmount();
  const { keyValueStorage } = form.dependencies;
  return renderReceiptForm({ url, api, dependencies: { keyValueStorage } });
}

test('"Take in again" first shows which receipt is unsaved', async () => {
  const api = createFakeApi();
  const receipt = buildReceipt({ customer: SAVED_CUSTOMER });
  api.respond(getReceiptEndpoint, receipt);

  await renderWithStoredForm(`/receipts/${receipt.id}/rework`, api);

  expect(await screen.findByText(/Maria Lopez\s+Half-sole/)).toBeOnTheScreen();
});

test('continuing restores the stored form', async () => {
  const { pressButton } = await renderWithStoredForm(OTHER_CUSTOMER_URL);

  await pressButton('Continue that receipt');

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).toBeChecked();
  expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
});

test('discarding opens an empty form for the requested customer', async () => {
  const { pressButton } = await renderWithStoredForm(OTHER_CUSTOMER_URL);

  await pressButton('Discard it and start a new one');

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).not.toBeChecked();
  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
});

test('closing the prompt keeps the stored form', async () => {
  const { pressButton } = await renderWithStoredForm(OTHER_CUSTOMER_URL);

  await pressButton('Close');
  await pressButton('Continue');

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).toBeChecked();
});

test('a stored form of the requested customer is restored without a prompt', async () => {
  await renderWithStoredForm(SAME_CUSTOMER_URL);

  expect(await screen.findByRole('checkbox', { name: /Half-sole/ })).toBeChecked();
});
