import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders/build-page';
import { buildService } from '../support/builders/build-service';
import { createFakeApi } from '../support/fake-api';
import { UNREADABLE_PHOTO_URI } from '../support/fake-photo-store';
import { renderApp } from '../support/render-app';
import { completePicker, pickPhotos } from './pick-photos';

function renderQuickReceipt(dependencies = {}) {
  const api = createFakeApi();
  api.respond(listServicesEndpoint, buildPage([buildService()]));
  return renderApp({ url: '/receipts/new', api, dependencies });
}

function getTileLabels() {
  return screen
    .queryAllByRole('button', { name: /^Photo \d/ })
    .map((tile) => tile.props.accessibilityLabel);
}

test('shows a photo before its encoding has finished', async () => {
  const app = await renderQuickReceipt();
  app.dependencies.photoStore.importPhoto = () => new Promise(() => {});

  await completePicker(app, 'Take a photo', { status: 'picked', uris: ['a.jpg'] });

  expect(getTileLabels()).toEqual(['Photo 1 of 1']);
});

test('limits the gallery selection to the remaining photo count', async () => {
  const app = await renderQuickReceipt();
  await pickPhotos(app, ['a.jpg', 'b.jpg']);

  await completePicker(app, 'Choose from gallery', { status: 'cancelled' });

  expect(app.dependencies.photoPicker.pickPhotos).toHaveBeenLastCalledWith('gallery', 6);
});

test('keeps 8 of 9 selected photos and states the limit', async () => {
  const app = await renderQuickReceipt();

  await pickPhotos(app, Array(9).fill('a.jpg'));

  expect(screen.getByText('8/8')).toBeOnTheScreen();
  expect(await screen.findByText('An item can have up to 8 photos.')).toBeOnTheScreen();
});

test('drops an unreadable photo and says why', async () => {
  const app = await renderQuickReceipt();

  await pickPhotos(app, [UNREADABLE_PHOTO_URI, 'a.jpg']);

  expect(await screen.findByText(/That photo could not be read/)).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Photo 1 of 1']);
});

test.each([
  ['Take a photo', 'permissionDenied', 'Allow camera access'],
  ['Choose from gallery', 'permissionDenied', 'Allow access to your photos'],
  ['Take a photo', 'cameraUnavailable', /The camera is not available/],
  ['Choose from gallery', 'failed', /The photo could not be added/],
])('explains the outcome of "%s" when it is %s', async (sourceLabel, status, expectedText) => {
  const app = await renderQuickReceipt();

  await completePicker(app, sourceLabel, { status });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('links to the system settings after a denied permission', async () => {
  const app = await renderQuickReceipt();
  await completePicker(app, 'Take a photo', { status: 'permissionDenied' });

  await app.user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(app.dependencies.urlOpener.openAppSettings).toHaveBeenCalledTimes(1);
});

test('removes a photo together with its file', async () => {
  const app = await renderQuickReceipt();
  await pickPhotos(app, ['a.jpg', 'b.jpg']);
  await app.user.press(screen.getByRole('button', { name: 'Photo 1 of 2' }));

  await app.user.press(await screen.findByRole('button', { name: 'Remove photo' }));

  expect(getTileLabels()).toEqual(['Photo 1 of 1']);
  expect(app.dependencies.photoStore.getStoredSourceUris()).toEqual(['b.jpg']);
});

test('restores the photos of an unsaved receipt after a restart', async () => {
  const app = await renderQuickReceipt();
  const { keyValueStorage, photoStore } = app.dependencies;
  await pickPhotos(app, ['a.jpg']);
  await act(() => jest.runOnlyPendingTimersAsync());
  await screen.unmount();

  await renderQuickReceipt({ keyValueStorage, photoStore });

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
