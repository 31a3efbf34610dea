import { ApiError } from '@shoe-repair/contract/api-error';
import {
  getCustomerMessageEndpoint,
  recordMessageOpenedEndpoint,
} from '@shoe-repair/contract/customer-messages';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildCustomerContact, buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { createFakeDownloads } from '../support/fake-downloads';
import { renderApp } from '../support/render-app';

const FIRST_RECEIPT = { id: '00000000-0000-4000-8000-000000001042', number: 1042, revision: 'a' };
const SECOND_RECEIPT = { id: '00000000-0000-4000-8000-000000001043', number: 1043, revision: 'a' };

function buildMessage(overrides = {}) {
  return {
    text: 'Ready & paid',
    customer: buildCustomerContact({ phone: '+12125550147' }),
    receipts: [FIRST_RECEIPT],
    pendingPhotoCount: 0,
    ...overrides,
  };
}

async function openSharePreview({ message = buildMessage(), dependencies = {} } = {}) {
  const api = createFakeApi();
  api.respond(getCustomerMessageEndpoint, message);
  api.respond(recordMessageOpenedEndpoint, buildReceipt());
  const receiptIds = message.receipts.map((receipt) => receipt.id).join(',');
  const app = await renderApp({
    url: `/share?receiptIds=${receiptIds}&kind=ready`,
    api,
    dependencies,
  });
  await screen.findByText(message.text);
  return {
    ...app,
    pressButton: async (name) =>
      app.user.press(await screen.findByRole('button', { name, disabled: false })),
  };
}

function createFailingDownloads() {
  const downloads = createFakeDownloads();
  downloads.downloadFile.mockRejectedValue(new ApiError('invalidResponse', 'HTTP status 500'));
  return downloads;
}

test('Share opens the share sheet with the message and the image of every receipt', async () => {
  const message = buildMessage({ receipts: [FIRST_RECEIPT, SECOND_RECEIPT] });
  const { pressButton, dependencies } = await openSharePreview({ message });

  await pressButton('Share');

  expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({
    message: 'Ready & paid',
    imageUris: ['file:///cache/receipt-1042.png', 'file:///cache/receipt-1043.png'],
  });
});

test('Share waits for an image that is still downloading', async () => {
  const download = Promise.withResolvers();
  const downloads = createFakeDownloads();
  downloads.downloadFile.mockReturnValue(download.promise);
  const { pressButton, dependencies } = await openSharePreview({ dependencies: { downloads } });

  await pressButton('Share');
  await act(() => download.resolve('file:///cache/late.png'));

  expect(dependencies.shareSheet.openShareSheet.mock.calls).toEqual([
    [{ message: 'Ready & paid', imageUris: ['file:///cache/late.png'] }],
  ]);
});

test('shares the text alone when the image fails', async () => {
  const downloads = createFailingDownloads();
  const { pressButton, dependencies } = await openSharePreview({ dependencies: { downloads } });
  await screen.findByText(/You can still share the message/);

  await pressButton('Share');

  expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({
    message: 'Ready & paid',
    imageUris: [],
  });
});

test('Retry loads an image that failed', async () => {
  const downloads = createFailingDownloads();
  const { pressButton } = await openSharePreview({ dependencies: { downloads } });
  await screen.findByText(/You can still share the message/);
  downloads.downloadFile.mockResolvedValue('file:///cache/receipt-1042.png');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Receipt 1042')).toBeOnTheScreen();
});

test('downloads the image again when a pending photo arrives', async () => {
  const message = buildMessage({ pendingPhotoCount: 1 });
  const { api, dependencies } = await openSharePreview({ message });
  await screen.findByText('1 photo will appear once it is uploaded.');

  api.respond(
    getCustomerMessageEndpoint,
    buildMessage({ receipts: [{ ...FIRST_RECEIPT, revision: 'b' }] }),
  );

  await waitFor(() => expect(dependencies.downloads.downloadFile).toHaveBeenCalledTimes(2), {
    timeout: 5_000,
  });
});

test.each([
  ['WhatsApp', 'whatsapp://send?phone=12125550147&text=Ready%20%26%20paid'],
  [
    'SMS',
    Platform.select({
      ios: 'sms:+12125550147&body=Ready%20%26%20paid',
      android: 'sms:+12125550147?body=Ready%20%26%20paid',
    }),
  ],
])('%s is addressed to the customer', async (buttonName, expectedUrl) => {
  const { pressButton, dependencies } = await openSharePreview();

  await pressButton(buttonName);

  expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ['Share', 'shareSheet'],
  ['WhatsApp', 'whatsApp'],
  ['SMS', 'sms'],
])('%s records an opened message on every receipt', async (buttonName, channel) => {
  const message = buildMessage({ receipts: [FIRST_RECEIPT, SECOND_RECEIPT] });
  const { pressButton, api } = await openSharePreview({ message });

  await pressButton(buttonName);

  expect(api.getRequests(recordMessageOpenedEndpoint)).toMatchObject([
    { receiptId: FIRST_RECEIPT.id, kind: 'ready', channel },
    { receiptId: SECOND_RECEIPT.id, kind: 'ready', channel },
  ]);
});

test('records nothing when the share sheet is dismissed', async () => {
  const { pressButton, api, dependencies } = await openSharePreview();
  dependencies.shareSheet.openShareSheet.mockResolvedValue('dismissed');

  await pressButton('Share');

  expect(api.getRequests(recordMessageOpenedEndpoint)).toEqual([]);
});

test('shows an error when WhatsApp is not installed', async () => {
  const { pressButton, dependencies } = await openSharePreview();
  dependencies.urlOpener.openUrl.mockResolvedValue('unsupported');

  await pressButton('WhatsApp');

  expect(await screen.findByText('WhatsApp is not installed on this device.')).toBeOnTheScreen();
});

test('records an SMS opened offline once the connection is back', async () => {
  const { pressButton, api, setOnline } = await openSharePreview();
  await setOnline(false);
  await pressButton('SMS');
  expect(api.getRequests(recordMessageOpenedEndpoint)).toEqual([]);

  await setOnline(true);

  await waitFor(() => expect(api.getRequests(recordMessageOpenedEndpoint)).toHaveLength(1));
});

test('copies the edited message', async () => {
  const { pressButton, user, dependencies } = await openSharePreview();
  await pressButton('Edit message');
  await user.type(screen.getByLabelText('Message'), '!');

  await pressButton('Copy message');

  expect(dependencies.copyToClipboard).toHaveBeenCalledWith('Ready & paid!');
});

test('asks before closing with an edit that was not shared', async () => {
  const { pressButton, user } = await openSharePreview();
  await pressButton('Edit message');
  await user.type(screen.getByLabelText('Message'), '!');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes without asking after the edit was shared', async () => {
  const { pressButton, user } = await openSharePreview();
  await pressButton('Edit message');
  await user.type(screen.getByLabelText('Message'), '!');
  await pressButton('SMS');

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

test('Save image adds the image to the gallery', async () => {
  const { pressButton, dependencies } = await openSharePreview();

  await pressButton('Save image');

  expect(dependencies.downloads.saveToGallery).toHaveBeenCalledWith([
    'file:///cache/receipt-1042.png',
  ]);
});

test('links to the settings when saving is not permitted', async () => {
  const { pressButton, dependencies } = await openSharePreview();
  dependencies.downloads.saveToGallery.mockResolvedValue('permissionDenied');
  await pressButton('Save image');

  await pressButton('Open Settings');

  expect(dependencies.urlOpener.openAppSettings).toHaveBeenCalled();
});

test('offers neither WhatsApp nor SMS for a customer without a phone', async () => {
  const message = buildMessage({ customer: buildCustomerContact({ phone: null }) });

  await openSharePreview({ message });

  expect(screen.getByText('This customer has no phone number.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /WhatsApp|SMS/ })).toBeNull();
});

test('offers Retry when the message cannot be loaded', async () => {
  const api = createFakeApi();
  api.reject(getCustomerMessageEndpoint, 'internalError');

  await renderApp({ url: `/share?receiptIds=${FIRST_RECEIPT.id}`, api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
