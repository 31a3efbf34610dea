import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItem, buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { createFakeCodeScanner } from '../support/fake-code-scanner';
import { renderApp } from '../support/render-app';

const STATUS_URL = 'https://shop.example.com/r/AbCdEfGhIjKlMnOpQrStUA';

async function scanCode(text) {
  await fireEvent(await screen.findByTestId('scanner'), 'scan', text);
}

describe('scanning', () => {
  test('opens the receipt of a scanned code', async () => {
    const receipt = buildReceipt();
    const { api } = await renderApp({ url: '/scan' });
    api.respond(getScannedReceiptEndpoint, receipt);

    await scanCode(STATUS_URL);

    await waitFor(() => expect(screen).toHavePathname(`/receipts/${receipt.id}`));
  });

  test('looks up a code that stays in view once', async () => {
    const { api } = await renderApp({ url: '/scan' });

    await scanCode(STATUS_URL);
    await scanCode(STATUS_URL);

    expect(api.getRequests(getScannedReceiptEndpoint)).toEqual([
      { token: 'AbCdEfGhIjKlMnOpQrStUA' },
    ]);
  });

  test("explains another business's code", async () => {
    const { api } = await renderApp({ url: '/scan' });
    api.reject(getScannedReceiptEndpoint, 'notFound');

    await scanCode(STATUS_URL);

    expect(await screen.findByText(/belongs to another shop/)).toBeOnTheScreen();
  });

  test('explains a foreign code without sending it to the server', async () => {
    const { api } = await renderApp({ url: '/scan' });

    await scanCode('WIFI:S:Cobbler;T:WPA;P:secret;;');

    expect(screen.getByText('This code is not from a tag or a receipt.')).toBeOnTheScreen();
    expect(api.getRequests(getScannedReceiptEndpoint)).toEqual([]);
  });

  test('waits for the connection after an offline scan', async () => {
    const { setOnline } = await renderApp({ url: '/scan' });
    await screen.findByTestId('scanner');
    await setOnline(false);

    await scanCode(STATUS_URL);

    expect(await screen.findByText(/will open as soon as the connection/)).toBeOnTheScreen();
  });

  test('shows an error when the camera fails to start', async () => {
    await renderApp({ url: '/scan' });

    await fireEvent(await screen.findByTestId('scanner'), 'cameraError');

    expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
  });

  test('links to the settings when the camera permission is refused', async () => {
    const codeScanner = createFakeCodeScanner({ isPermissionGranted: false });
    const { user, dependencies } = await renderApp({ url: '/scan', dependencies: { codeScanner } });

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(dependencies.urlOpener.openAppSettings).toHaveBeenCalled();
  });

  test('starts the camera after the permission was granted in the settings', async () => {
    const codeScanner = createFakeCodeScanner({ isPermissionGranted: false });
    await renderApp({ url: '/scan', dependencies: { codeScanner } });
    await screen.findByText('Allow camera access');
    codeScanner.hasPermission.mockResolvedValue(true);

    await act(() => focusManager.onFocus());

    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  });
});

describe('printing', () => {
  test('sends one tag per item to the share sheet', async () => {
    const api = createFakeApi();
    const receipt = buildReceipt({ items: [buildItem(), buildItem()] });
    api.respond(getReceiptEndpoint, receipt);
    const { user, dependencies } = await renderApp({ url: `/receipts/${receipt.id}`, api });

    await user.press(await screen.findByRole('button', { name: 'More actions' }));
    await user.press(await screen.findByRole('button', { name: 'Print tags' }));

    await waitFor(() =>
      expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({
        imageUris: ['file:///cache/tag-1042-1.png', 'file:///cache/tag-1042-2.png'],
      }),
    );
  });
});
