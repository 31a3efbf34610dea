import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { declarePhotosEndpoint, removePhotoEndpoint } from '@shoe-repair/contract/photos';
import { getReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import { buildItem, buildPhoto, buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pickPhotos } from './pick-photos';

const AFTER_ALL_RETRIES = { timeout: 15_000, interval: 500 };

async function renderPhotoGrid(photos, options = {}) {
  const item = buildItem({ photos });
  const receipt = buildReceipt({ items: [item] });
  const api = createFakeApi();

  function savePhotos(savedPhotos) {
    const savedReceipt = { ...receipt, items: [{ ...item, photos: savedPhotos }] };
    api.respond(getReceiptEndpoint, savedReceipt);
    api.respond(listReceiptsEndpoint, buildPage([savedReceipt]));
    return savedReceipt;
  }

  savePhotos(photos);
  api.respond(declarePhotosEndpoint, ({ photoIds }) =>
    savePhotos([...photos, ...photoIds.map((id) => buildPhoto({ id, isUploaded: false }))]),
  );
  api.respond(removePhotoEndpoint, ({ photoId }) =>
    savePhotos(photos.filter(({ id }) => id !== photoId)),
  );
  const app = await renderApp({ url: `/receipts/${receipt.id}`, api, ...options });
  return { ...app, receipt, photoStore: app.dependencies.photoStore };
}

async function openViewer({ user }, name = /^Photo 1 of/) {
  await user.press(await screen.findByRole('button', { name }));
}

test('loads only the thumbnail, with the session token', async () => {
  const photo = buildPhoto();
  const { receipt } = await renderPhotoGrid([photo]);

  const image = await screen.findByTestId('photo-thumbnail');

  expect(image.props.source).toEqual([
    {
      uri: `https://api.example.com/v1/receipts/${receipt.id}/photos/${photo.id}?size=thumbnail`,
      headers: { Authorization: 'Bearer session-token' },
    },
  ]);
  expect(screen.queryByTestId('photo-full')).not.toBeOnTheScreen();
});

describe('uploads', () => {
  test('shows the progress of a slow upload', async () => {
    const app = await renderPhotoGrid([]);
    app.photoStore.suspendUploads('a.jpg', 0.4);

    await pickPhotos(app, ['a.jpg']);

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading photo', value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  test('flags the photo whose retries failed', async () => {
    const app = await renderPhotoGrid([]);
    app.photoStore.abortUploads('b.jpg');

    await pickPhotos(app, ['a.jpg', 'b.jpg', 'c.jpg']);

    expect(await screen.findByText('Photo not uploaded', {}, AFTER_ALL_RETRIES)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /not uploaded/ })).toHaveAccessibleName(
      'Photo 2 of 3, not uploaded',
    );
  });

  test('shows the flagged photo as the thumbnail of its receipt on Home', async () => {
    const app = await renderPhotoGrid([buildPhoto()]);
    app.photoStore.abortUploads('a.jpg');
    await pickPhotos(app, ['a.jpg']);
    await screen.findByText('Photo not uploaded', {}, AFTER_ALL_RETRIES);
    const [{ uri }] = await app.photoStore.listPhotos();

    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen).toHavePathname('/');
    expect(await screen.findByTestId('photo-thumbnail')).toHaveProp('source', [{ uri }]);
  });

  test('uploads a flagged photo on Retry', async () => {
    const app = await renderPhotoGrid([]);
    app.photoStore.abortUploads('a.jpg');
    await pickPhotos(app, ['a.jpg']);
    const retryButton = await screen.findByRole('button', { name: 'Retry' }, AFTER_ALL_RETRIES);
    app.photoStore.restoreUploads();

    await app.user.press(retryButton);

    expect(screen.queryByText('Photo not uploaded')).not.toBeOnTheScreen();
    expect(app.photoStore.getStoredSourceUris()).toEqual([]);
  });

  test('names the cause when another member reached the photo limit first', async () => {
    const app = await renderPhotoGrid([]);
    app.api.reject(declarePhotosEndpoint, 'photoLimitExceeded');

    await pickPhotos(app, ['a.jpg']);

    expect(
      await screen.findByText(/no room for more photos/, {}, AFTER_ALL_RETRIES),
    ).toBeOnTheScreen();
  });

  test('explains a photo that is pending on another device', async () => {
    await renderPhotoGrid([buildPhoto({ isUploaded: false })]);

    expect(await screen.findByText(/1 photo has not arrived yet/)).toBeOnTheScreen();
  });

  test.each([
    ['the session ends', (api) => api.reject(getAccountEndpoint, 'unauthenticated')],
    [
      'the member is removed',
      (api) => api.respond(getAccountEndpoint, buildAccount({ membership: null })),
    ],
  ])('deletes pending photos and cached images when %s', async (_cause, revokeAccess) => {
    const app = await renderPhotoGrid([]);
    app.photoStore.suspendUploads('a.jpg');
    await pickPhotos(app, ['a.jpg']);
    await app.setOnline(false);
    revokeAccess(app.api);

    await app.setOnline(true);

    await waitFor(() => expect(app.dependencies.clearImageCache).toHaveBeenCalled());
    expect(app.photoStore.getStoredSourceUris()).toEqual([]);
  });
});

describe('viewer', () => {
  test('opens at the pressed photo', async () => {
    const app = await renderPhotoGrid([buildPhoto(), buildPhoto()]);

    await openViewer(app, 'Photo 2 of 2');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('moves to the photo whose thumbnail is pressed', async () => {
    const app = await renderPhotoGrid([buildPhoto(), buildPhoto()]);
    await openViewer(app);

    await app.user.press(screen.getByRole('tab', { name: 'Photo 2 of 2' }));

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('loads the full size again on Retry', async () => {
    const app = await renderPhotoGrid([buildPhoto()]);
    await openViewer(app);
    await fireEvent(screen.getByTestId('photo-full'), 'error', {
      nativeEvent: { error: 'timeout' },
    });

    await app.user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByTestId('photo-full')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  test('removes a photo after confirmation', async () => {
    const photo = buildPhoto();
    const app = await renderPhotoGrid([photo, buildPhoto()]);
    await openViewer(app);
    await app.user.press(screen.getByRole('button', { name: 'Remove photo' }));

    await app.user.press(screen.getByRole('button', { name: 'Remove' }));

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(app.api.getRequests(removePhotoEndpoint)).toMatchObject([{ photoId: photo.id }]);
  });

  test('is disabled while offline', async () => {
    const app = await renderPhotoGrid([buildPhoto()]);
    await openViewer(app);
    await app.setOnline(false);

    await app.user.press(screen.getByRole('button', { name: 'Remove photo' }));

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  test.each([
    { permissions: [], isUploaded: true, buttonCount: 0 },
    { permissions: [], isUploaded: false, buttonCount: 1 },
    { permissions: ['editReceipts'], isUploaded: true, buttonCount: 1 },
  ])(
    'shows $buttonCount Remove buttons to an employee with $permissions when isUploaded is $isUploaded',
    async ({ permissions, isUploaded, buttonCount }) => {
      const account = buildAccount({ member: { role: 'employee', permissions } });
      const app = await renderPhotoGrid([buildPhoto({ isUploaded })], { account });

      await openViewer(app);

      expect(screen.queryAllByRole('button', { name: 'Remove photo' })).toHaveLength(buttonCount);
    },
  );
});
