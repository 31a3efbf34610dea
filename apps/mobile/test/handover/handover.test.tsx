import { handOverReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders/build-page';
import { buildReceipt } from '../support/builders/build-receipt';
import { renderReceiptList } from '../support/render-receipt-list';

async function openHandoverSheet(receiptOverrides) {
  const receipt = buildReceipt({ status: 'ready', ...receiptOverrides });
  const app = await renderReceiptList([receipt]);
  await app.user.press(screen.getByRole('button', { name: 'Hand over: receipt 1042' }));
  await screen.findByRole('heading', { name: 'Maria Lopez' });
  return { ...app, receipt };
}

test('takes the balance by the selected method', async () => {
  const { api, user } = await openHandoverSheet({ total: 10_000, paidAmount: 3_000 });

  await user.press(screen.getByRole('radio', { name: 'Card' }));
  await user.press(screen.getByRole('button', { name: 'Take $70.00 and hand over' }));

  expect(api.getRequests(handOverReceiptEndpoint)).toMatchObject([
    { payment: { amount: 7_000, method: 'card' }, confirmedBalance: 0 },
  ]);
});

test('hands over a paid receipt without a payment', async () => {
  const { api, user } = await openHandoverSheet({ total: 10_000, paidAmount: 10_000 });

  await user.press(screen.getByRole('button', { name: 'Hand over' }));

  expect(api.getRequests(handOverReceiptEndpoint)).toMatchObject([
    { payment: null, confirmedBalance: 0 },
  ]);
});

test('asks before handing over unpaid', async () => {
  const { api, user } = await openHandoverSheet({ total: 7_000 });

  await user.press(screen.getByRole('button', { name: 'Hand over unpaid' }));

  expect(screen.getByText('Hand over with $70.00 unpaid?')).toBeOnTheScreen();
  expect(api.getRequests(handOverReceiptEndpoint)).toEqual([]);
});

test('a partial payment is sent with the confirmed balance', async () => {
  const { api, user } = await openHandoverSheet({ total: 7_000 });
  await user.paste(screen.getByLabelText('Cash given'), '50');

  await user.press(screen.getByRole('button', { name: 'Take $50.00 and hand over' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, hand over' }));

  expect(api.getRequests(handOverReceiptEndpoint)).toMatchObject([
    { payment: { amount: 5_000 }, confirmedBalance: 2_000 },
  ]);
});

test('going back from the confirmation keeps the typed amount', async () => {
  const { user } = await openHandoverSheet({ total: 7_000 });
  await user.paste(screen.getByLabelText('Cash given'), '50');
  await user.press(screen.getByRole('button', { name: 'Take $50.00 and hand over' }));

  await user.press(await screen.findByRole('button', { name: 'Back to payment' }));

  expect(screen.getByLabelText('Cash given')).toHaveDisplayValue('50');
});

test('repeats the change once the sheet has closed', async () => {
  const { api, user, receipt } = await openHandoverSheet({ total: 7_000 });
  api.respond(handOverReceiptEndpoint, { ...receipt, status: 'handedOver', balance: 0 });
  await user.paste(screen.getByLabelText('Cash given'), '100');

  await user.press(screen.getByRole('button', { name: 'Take $70.00 and hand over' }));

  expect(
    await screen.findByText('Receipt 1042 handed over. Give $30.00 in change.'),
  ).toBeOnTheScreen();
});

test('updates the row before the list has reloaded', async () => {
  const { api, user, receipt } = await openHandoverSheet({ total: 7_000 });
  api.respond(handOverReceiptEndpoint, { ...receipt, status: 'handedOver', balance: 0 });
  api.defer(listReceiptsEndpoint);

  await user.press(screen.getByRole('button', { name: 'Take $70.00 and hand over' }));

  expect(await screen.findByRole('button', { name: /Handed over Paid/ })).toBeOnTheScreen();
});

test('reports and shows a payment that another device took first', async () => {
  const { api, user, receipt } = await openHandoverSheet({ total: 7_000 });
  api.reject(handOverReceiptEndpoint, 'overpayment');
  api.respond(listReceiptsEndpoint, buildPage([{ ...receipt, balance: 2_000, version: 2 }]));

  await user.press(screen.getByRole('button', { name: 'Take $70.00 and hand over' }));

  expect(await screen.findByText('$20.00 owed')).toBeOnTheScreen();
  expect(screen.getByText(/just changed on another device/)).toBeOnTheScreen();
});

test("a slow response leaves another receipt's sheet open", async () => {
  const firstReceipt = buildReceipt({ number: 1, status: 'ready', total: 7_000 });
  const secondReceipt = buildReceipt({ number: 2, status: 'ready', total: 2_500 });
  const { api, user } = await renderReceiptList([firstReceipt, secondReceipt]);
  const resolveHandover = api.defer(handOverReceiptEndpoint);
  await user.press(screen.getByRole('button', { name: 'Hand over: receipt 1' }));
  await user.press(await screen.findByRole('button', { name: 'Take $70.00 and hand over' }));
  await user.press(screen.getByLabelText('Close', { includeHiddenElements: true }));
  await user.press(await screen.findByRole('button', { name: 'Hand over: receipt 2' }));

  resolveHandover({ ...firstReceipt, status: 'handedOver', balance: 0 });
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByRole('button', { name: 'Take $25.00 and hand over' })).toBeEnabled();
});
