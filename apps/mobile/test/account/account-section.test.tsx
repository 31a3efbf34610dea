import { randomUUID } from 'node:crypto';
import { getAccountEndpoint, updateAccountEndpoint } from '@shoe-repair/contract/account';
import { deleteOtherSessionsEndpoint } from '@shoe-repair/contract/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { pickPhotos } from '../photos/pick-photos';
import { buildAccount } from '../support/builders/build-account';
import { createFakeDependencies } from '../support/create-fake-dependencies';
import { renderApp } from '../support/render-app';

const PHOTO_URI = 'file:///picker/heel.jpg';

/** Returns the storage of a device that holds one photo of a saved receipt. */
async function createStorageWithPendingPhoto() {
  const { keyValueStorage, photoStore } = createFakeDependencies();
  const record = { id: randomUUID(), receiptId: randomUUID(), createdAt: 0, declaration: null };
  await photoStore.importPhoto(record.id, PHOTO_URI);
  await keyValueStorage.setItem('pendingPhotos', JSON.stringify([record]));
  return { keyValueStorage, photoStore };
}

test('shows the new name after it is saved', async () => {
  const { api, user } = await renderApp({ url: '/business' });
  const renamedAccount = buildAccount({ member: { name: 'Samira' } });
  await user.press(await screen.findByRole('button', { name: /Sam Porter/ }));
  await user.paste(await screen.findByLabelText('Your name'), 'Samira');
  api.respond(updateAccountEndpoint, renamedAccount);
  api.respond(getAccountEndpoint, renamedAccount);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /Samira/ })).toBeOnTheScreen();
});

test('choosing Arabic saves the language and mirrors the layout', async () => {
  const { api, dependencies, user } = await renderApp({ url: '/business' });
  api.respond(updateAccountEndpoint, buildAccount({ user: { language: 'ar' } }));
  await user.press(await screen.findByRole('button', { name: /App language/ }));

  await user.press(await screen.findByRole('radio', { name: 'العربية' }));

  await waitFor(() => expect(dependencies.applyLayoutDirection).toHaveBeenLastCalledWith('rtl'));
  expect(api.getRequests(updateAccountEndpoint)).toEqual([{ language: 'ar' }]);
});

test('signs out other devices after a confirmation', async () => {
  const { api, user } = await renderApp({ url: '/business' });
  api.respond(deleteOtherSessionsEndpoint, {});
  await user.press(await screen.findByRole('button', { name: 'Sign out other devices' }));

  await user.press(await screen.findByRole('button', { name: 'Sign them out' }));

  expect(await screen.findByText('Your other devices are signed out.')).toBeOnTheScreen();
});

test('signing out returns to the sign-in screen', async () => {
  const { user } = await renderApp({ url: '/business' });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  await user.press(await screen.findByRole('button', { name: 'Sign out of this device' }));

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('signing out first warns of a photo that is not uploaded', async () => {
  const dependencies = await createStorageWithPendingPhoto();
  dependencies.photoStore.suspendUploads(PHOTO_URI);
  const { user } = await renderApp({ url: '/business', dependencies });

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/^1 photo is not uploaded yet/)).toBeOnTheScreen();
});

test('signing out first warns of a photo in an unsaved receipt from before a restart', async () => {
  const app = await renderApp({ url: '/receipts/new' });
  const { keyValueStorage, photoStore } = app.dependencies;
  await pickPhotos(app, [PHOTO_URI]);
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await screen.unmount();
  const { user } = await renderApp({
    url: '/business',
    dependencies: { keyValueStorage, photoStore },
  });

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/^1 photo is not uploaded yet/)).toBeOnTheScreen();
});

test('an upload refused after a removal tells the member and deletes the photo', async () => {
  const dependencies = await createStorageWithPendingPhoto();
  dependencies.photoStore.rejectUploads(PHOTO_URI, 'membershipRequired');
  const { api } = await renderApp({ url: '/business', dependencies });
  await screen.findByText('Sam Porter');

  api.respond(getAccountEndpoint, buildAccount({ membership: null }));

  await screen.findByText(
    'You are no longer a member of Corner Cobbler.',
    {},
    { timeout: 15_000, interval: 500 },
  );
  expect(dependencies.photoStore.getStoredSourceUris()).toEqual([]);
});
