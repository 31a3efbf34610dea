import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import type { AppDependencies } from '../app-dependencies';
import type { AppConfig } from '../read-config';
import { nativeCodeScanner } from './code-scanner';
import type { CrashReporter } from './crash-reporter';
import { getDeviceLocale } from './device-locale';
import { nativeDownloads } from './downloads';
import { nativeFilePicker } from './file-picker';
import { nativeHaptics } from './haptics';
import { nativeKeyValueStorage } from './key-value-storage';
import { applyNativeLayoutDirection } from './layout-direction';
import { nativeBilling } from './native-billing';
import { createNativeNetworkStatus } from './network-status';
import { nativePhotoPicker } from './photo-picker';
import { deletePickerFiles, nativePhotoStore } from './photo-store';
import { nativeShareSheet } from './share-sheet';
import { nativeTokenStorage } from './token-storage';
import { nativeUrlOpener } from './url-opener';

export function createNativeDependencies(
  config: AppConfig,
  crashReporter: CrashReporter,
): AppDependencies {
  deletePickerFiles();
  return {
    apiBaseUrl: config.apiBaseUrl,
    fetch,
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
    getDeviceLocale,
    applyLayoutDirection: (direction) =>
      applyNativeLayoutDirection(nativeKeyValueStorage, direction),
    copyToClipboard: setStringAsync,
    clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    tokenStorage: nativeTokenStorage,
    keyValueStorage: nativeKeyValueStorage,
    networkStatus: createNativeNetworkStatus(config.apiBaseUrl),
    crashReporter,
    haptics: nativeHaptics,
    filePicker: nativeFilePicker,
    photoPicker: nativePhotoPicker,
    photoStore: nativePhotoStore,
    urlOpener: nativeUrlOpener,
    codeScanner: nativeCodeScanner,
    billing: nativeBilling,
    downloads: nativeDownloads,
    shareSheet: nativeShareSheet,
  };
}
