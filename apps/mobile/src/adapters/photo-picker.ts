import { Camera } from 'expo-camera';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';

export type PickerSource = 'camera' | 'gallery';

type PickerErrorStatus = 'permissionDenied' | 'cameraUnavailable' | 'failed';

export type PickerResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | PickerErrorStatus };

export interface PhotoPicker {
  /** Each picked URI is a temporary copy in any image format, which the caller must delete. */
  pickPhotos: (source: PickerSource, maxCount: number) => Promise<PickerResult>;
}

const STATUS_BY_ERROR_CODE: Record<ErrorCode, PickerErrorStatus> = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'failed',
};

export const nativePhotoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === 'camera' ? takePhoto() : selectPhotos(maxCount)),
};

async function takePhoto(): Promise<PickerResult> {
  // `launchCamera` does not request the permission: Android fails, and iOS shows a black preview.
  const permission = await Camera.requestCameraPermissionsAsync();
  if (!permission.granted) {
    return { status: 'permissionDenied' };
  }
  return parseResponse(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
}

async function selectPhotos(maxCount: number): Promise<PickerResult> {
  return parseResponse(await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));
}

function parseResponse({ errorCode, assets = [] }: ImagePickerResponse): PickerResult {
  if (errorCode) {
    return { status: STATUS_BY_ERROR_CODE[errorCode] };
  }
  const uris = assets.flatMap((asset) => asset.uri ?? []);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}
