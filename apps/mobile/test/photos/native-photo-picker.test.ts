import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from '../../src/adapters/photo-picker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uris: ['file:///a.jpg'] }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'permissionDenied' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'cameraUnavailable' }],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, { status: 'failed' }],
])('maps the camera response %j to %j', async (response, expectedResult) => {
  launchCamera.mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhotos('camera', 8)).toEqual(expectedResult);
});

test('does not launch the camera when its permission is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await nativePhotoPicker.pickPhotos('camera', 8);

  expect(result).toEqual({ status: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('picks from the gallery without the camera permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///b.png' }, { uri: 'file:///a.heic' }],
  });

  const result = await nativePhotoPicker.pickPhotos('gallery', 8);

  expect(result).toEqual({ status: 'picked', uris: ['file:///b.png', 'file:///a.heic'] });
});

test('limits the gallery selection to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await nativePhotoPicker.pickPhotos('gallery', 3);

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });
});
