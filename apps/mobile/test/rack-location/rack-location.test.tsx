import { setRackLocationEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { buildReceipt } from '../support/builders/build-receipt';
import { renderReceipt } from '../support/render-receipt';
import { renderReceiptList } from '../support/render-receipt-list';

async function typeRackLocation(text) {
  const receipt = buildReceipt({ status: 'ready' });
  const app = await renderReceipt(receipt);
  await app.user.press(screen.getByRole('button', { name: /Rack location/ }));
  await app.user.paste(await screen.findByPlaceholderText('For example, B4'), text);
  const pressSave = () => app.user.press(screen.getByRole('button', { name: 'Save' }));
  return { ...app, receipt, pressSave };
}

test('the row shows the location beside the status', async () => {
  await renderReceiptList([buildReceipt({ status: 'ready', rackLocation: 'B4' })]);

  expect(screen.getByText('Ready · B4')).toBeOnTheScreen();
});

test('the handover sheet shows the location', async () => {
  const { user } = await renderReceiptList([buildReceipt({ status: 'ready', rackLocation: 'B4' })]);

  await user.press(screen.getByRole('button', { name: 'Hand over: receipt 1042' }));

  expect(await screen.findByText('Rack B4')).toBeOnTheScreen();
});

test('an open receipt offers no location', async () => {
  await renderReceipt(buildReceipt({ status: 'open' }));

  expect(screen.queryByText('Rack location')).toBeNull();
});

test('the detail shows a saved location', async () => {
  const { api, receipt, pressSave } = await typeRackLocation('B4');
  api.respond(setRackLocationEndpoint, ({ rackLocation }) => ({ ...receipt, rackLocation }));

  await pressSave();

  expect(await screen.findByText('B4')).toBeOnTheScreen();
});

test('a location above 12 characters shows the limit and is not sent', async () => {
  const { api, pressSave } = await typeRackLocation('Top shelf left');

  await pressSave();

  expect(await screen.findByText(/12 characters/)).toBeOnTheScreen();
  expect(api.getRequests(setRackLocationEndpoint)).toEqual([]);
});

test('a failed save keeps the typed location', async () => {
  const { api, pressSave } = await typeRackLocation('B4');
  api.reject(setRackLocationEndpoint, 'networkUnavailable');

  await pressSave();

  await screen.findAllByText(/The server cannot be reached/);
  expect(screen.getByDisplayValue('B4')).toBeOnTheScreen();
});
