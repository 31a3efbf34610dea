import { Asset, MediaLibrary } from 'expo-media-library';
import BlobUtil from 'react-native-blob-util';
import { nativeDownloads } from '../../src/adapters/downloads';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'download-id' }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  MediaLibrary: { requestPermissions: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' } },
}));

const REQUEST = { url: 'https://api.example.com/image', method: 'GET', headers: {} };

function respondWithStatus(status) {
  BlobUtil.config.mockReturnValue({ fetch: async () => ({ info: () => ({ status }) }) });
}

test('downloads into the cache directory', async () => {
  respondWithStatus(200);

  const imageUri = await nativeDownloads.downloadFile(REQUEST, 'receipt-7.png');

  expect(imageUri).toBe('file:///cache/downloads/download-id/receipt-7.png');
});

test('rejects an error response, which blob-util resolves like any other', async () => {
  respondWithStatus(500);

  await expect(nativeDownloads.downloadFile(REQUEST, 'receipt-7.png')).rejects.toMatchObject({
    code: 'invalidResponse',
  });
});

test('reports a failed connection as networkUnavailable', async () => {
  BlobUtil.config.mockReturnValue({ fetch: () => Promise.reject(new Error('timed out')) });

  await expect(nativeDownloads.downloadFile(REQUEST, 'receipt-7.png')).rejects.toMatchObject({
    code: 'networkUnavailable',
  });
});

test('saves every image to the gallery', async () => {
  MediaLibrary.requestPermissions.mockResolvedValue({ granted: true });

  await nativeDownloads.saveToGallery(['file:///a.png', 'file:///b.png']);

  expect(Asset.create.mock.calls).toEqual([['file:///a.png'], ['file:///b.png']]);
});

test('reports a refused gallery permission', async () => {
  MediaLibrary.requestPermissions.mockResolvedValue({ granted: false });

  expect(await nativeDownloads.saveToGallery(['file:///a.png'])).toBe('permissionDenied');
});
