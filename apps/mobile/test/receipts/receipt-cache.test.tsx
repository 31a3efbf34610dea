import { addPaymentEndpoint } from '@shoe-repair/contract/payments';
import { declarePhotosEndpoint } from '@shoe-repair/contract/photos';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickPhotos } from '../photos/pick-photos';
import { buildReceipt } from '../support/builders/build-receipt';
import { renderReceipt } from '../support/render-receipt';
import { renderReceiptList } from '../support/render-receipt-list';

test.each([
  ['edit', 'Notes'],
  ['customer', 'Name'],
  ['rework', 'Paid now'],
])('the %s form accepts no input until the listed receipt has loaded', async (route, label) => {
  const receipt = buildReceipt({ status: 'handedOver' });
  const { api } = await renderReceiptList([receipt]);
  const resolveReceipt = api.defer(getReceiptEndpoint);

  await act(() => router.navigate(`/receipts/${receipt.id}/${route}`));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByLabelText(label)).toBeNull();

  await act(() => resolveReceipt(receipt));
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a late response does not replace a newer version of the receipt', async () => {
  const receipt = buildReceipt({ total: 7_000 });
  const app = await renderReceipt(receipt);
  const resolveDeclaration = app.api.defer(declarePhotosEndpoint);
  app.dependencies.photoStore.suspendUploads('a.jpg');
  await pickPhotos(app, ['a.jpg']);
  app.api.respond(addPaymentEndpoint, { ...receipt, paidAmount: 7_000, balance: 0, version: 3 });
  await app.user.press(screen.getByRole('button', { name: 'Add payment' }));
  await app.user.press(await screen.findByRole('button', { name: 'Take $70.00' }));
  await screen.findByText('Paid in full');

  resolveDeclaration({ ...receipt, version: 2 });
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
});
