import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { nativePhotoStore } from '../../src/adapters/photo-store';

// expo-file-system runs on the in-memory file system that it publishes for Jest.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
}));

const PHOTO_URI = 'file:///mock/document/pending-photos/photo-1.jpg';
const REQUEST = {
  method: 'PUT',
  url: 'https://api.example.com/photo-1',
  headers: { Authorization: 'Bearer token' },
};

const saveAsync = jest.fn(async () => ({ uri: createCacheFile('encoded.jpg') }));
const renderAsync = jest.fn(async () => ({ saveAsync, release() {} }));
ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create();
  return file.uri;
}

function listCacheFileNames() {
  return Paths.cache.list().map((file) => file.name);
}

function respondToUpload({ status = 200, body = '{}', sentBytes = 0, totalBytes = 1 }) {
  ReactNativeBlobUtil.fetch.mockReturnValue({
    async uploadProgress(listener) {
      listener(sentBytes, totalBytes);
      return { info: () => ({ status }), text: () => body };
    },
  });
}

afterEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

test('encodes a JPEG of at most 1600 pixels at 80% quality', async () => {
  await nativePhotoStore.importPhoto('photo-1', createCacheFile('source.heic'));

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///mock/cache/source.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
  expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('stores an imported photo in the document directory', async () => {
  const uri = await nativePhotoStore.importPhoto('photo-1', createCacheFile('source.png'));

  expect(uri).toBe(PHOTO_URI);
  expect(await nativePhotoStore.listPhotos()).toEqual([{ id: 'photo-1', uri: PHOTO_URI }]);
});

test('leaves no temporary file after an import', async () => {
  await nativePhotoStore.importPhoto('photo-1', createCacheFile('source.png'));

  expect(listCacheFileNames()).toEqual([]);
});

test('deletes a source that fails to decode', async () => {
  renderAsync.mockRejectedValueOnce(new Error('decoding failed'));

  const photoImport = nativePhotoStore.importPhoto('photo-1', createCacheFile('source.png'));

  await expect(photoImport).rejects.toThrow('decoding failed');
  expect(listCacheFileNames()).toEqual([]);
});

test('ignores the deletion of a photo that is not stored', async () => {
  await expect(nativePhotoStore.deletePhoto('photo-1')).resolves.toBeUndefined();
});

test('deletes all stored photos and picker files, and no other cache file', async () => {
  await nativePhotoStore.importPhoto('photo-1', createCacheFile('source.png'));
  createCacheFile('rn_image_picker_lib_temp_1.jpg');
  createCacheFile('font.ttf');

  await nativePhotoStore.deleteAllPhotos();

  expect(await nativePhotoStore.listPhotos()).toEqual([]);
  expect(listCacheFileNames()).toEqual(['font.ttf']);
});

test('sends the stored file as the request body', async () => {
  respondToUpload({});

  await nativePhotoStore.uploadPhoto('photo-1', REQUEST, jest.fn());

  expect(ReactNativeBlobUtil.fetch).toHaveBeenLastCalledWith(
    'PUT',
    'https://api.example.com/photo-1',
    { Authorization: 'Bearer token' },
    `ReactNativeBlobUtil-file://${PHOTO_URI}`,
  );
});

test('reports upload progress as a fraction', async () => {
  const onProgress = jest.fn();
  respondToUpload({ sentBytes: 50, totalBytes: 200 });

  await nativePhotoStore.uploadPhoto('photo-1', REQUEST, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('resolves with the status and body of a rejected upload', async () => {
  respondToUpload({ status: 404, body: '{"code":"notFound"}' });

  const response = await nativePhotoStore.uploadPhoto('photo-1', REQUEST, jest.fn());

  expect(response).toEqual({ status: 404, body: '{"code":"notFound"}' });
});
