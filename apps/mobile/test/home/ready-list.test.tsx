import {
  getCustomerMessageEndpoint,
  recordMessageOpenedEndpoint,
} from '@shoe-repair/contract/customer-messages';
import { screen, waitFor } from '@testing-library/react-native';
import { buildReceiptSummary } from '../support/builders/build-receipt';
import { renderReceiptList } from '../support/render-receipt-list';

async function renderReadyList(overrides = {}) {
  const receipt = buildReceiptSummary({
    status: 'ready',
    readyAt: '2027-01-02T15:00:00Z',
    ...overrides,
  });
  const app = await renderReceiptList([receipt]);
  app.api.respond(getCustomerMessageEndpoint, {
    text: 'Reminder',
    customer: receipt.customer,
    receipts: [],
    pendingPhotoCount: 0,
  });
  await app.user.press(screen.getByRole('radio', { name: /^Ready/ }));
  const remindButton = await screen.findByRole('button', { name: 'Remind: receipt 1042' });
  return { ...app, remindButton };
}

test.each([
  ['Waiting 7 days', {}],
  ['Ready since today', { readyAt: '2027-01-09T14:00:00Z' }],
  ['No pickup message yet', {}],
  [
    'Message opened 1 day ago',
    { lastMessage: { openedAt: '2027-01-08T15:00:00Z', channel: 'sms' } },
  ],
])('a row shows "%s"', async (expected, overrides) => {
  await renderReadyList(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Remind opens the channel of the last message and records it', async () => {
  const { api, user, dependencies, remindButton } = await renderReadyList({
    lastMessage: { openedAt: '2027-01-02T15:00:00Z', channel: 'whatsApp' },
  });

  await user.press(remindButton);

  await waitFor(() =>
    expect(api.getRequests(recordMessageOpenedEndpoint)).toMatchObject([
      { kind: 'reminder', channel: 'whatsApp' },
    ]),
  );
  expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith(
    'whatsapp://send?phone=12125550147&text=Reminder',
  );
});

test('Remind opens the share sheet if the last channel is unavailable on this device', async () => {
  const { user, dependencies, remindButton } = await renderReadyList({
    lastMessage: { openedAt: '2027-01-02T15:00:00Z', channel: 'whatsApp' },
  });
  dependencies.urlOpener.openUrl.mockResolvedValue('unsupported');

  await user.press(remindButton);

  await waitFor(() =>
    expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({ message: 'Reminder' }),
  );
});

test('a dismissed share sheet records no message', async () => {
  const { api, user, dependencies, remindButton } = await renderReadyList();
  dependencies.shareSheet.openShareSheet.mockResolvedValue('dismissed');

  await user.press(remindButton);

  await waitFor(() =>
    expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({ message: 'Reminder' }),
  );
  expect(api.getRequests(recordMessageOpenedEndpoint)).toEqual([]);
});

test('a reminder that cannot be loaded shows the error', async () => {
  const { api, user, remindButton } = await renderReadyList();
  api.reject(getCustomerMessageEndpoint, 'networkUnavailable');

  await user.press(remindButton);

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('Remind is disabled offline', async () => {
  const { setOnline, remindButton } = await renderReadyList();

  await setOnline(false);

  expect(remindButton).toBeDisabled();
});
