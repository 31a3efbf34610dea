import { setStringAsync } from 'expo-clipboard';
import { createHostedBilling } from '../../src/adapters/billing';
import { getDeviceLocale } from '../../src/adapters/device-locale';
import type { AppDependencies } from '../../src/app-dependencies';
import { readConfig } from '../../src/read-config';
import { browserCodeScanner } from './browser-code-scanner';
import { browserDownloads } from './browser-downloads';
import { browserFilePicker } from './browser-file-picker';
import { applyBrowserLayoutDirection } from './browser-layout-direction';
import { browserNetworkStatus } from './browser-network-status';
import { browserPhotoPicker } from './browser-photo-picker';
import { browserPhotoStore } from './browser-photo-store';
import { browserShareSheet } from './browser-share-sheet';
import { browserKeyValueStorage, browserTokenStorage } from './browser-storage';
import { browserUrlOpener } from './browser-url-opener';
import { consoleCrashReporter } from './console-crash-reporter';

export function createBrowserDependencies(): AppDependencies {
  // The stored URL lets each browser test point one exported bundle at its own server.
  const apiBaseUrl = localStorage.getItem('preview.apiUrl') ?? readConfig().apiBaseUrl;
  return {
    apiBaseUrl,
    fetch: window.fetch.bind(window),
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
    getDeviceLocale,
    applyLayoutDirection: applyBrowserLayoutDirection,
    copyToClipboard: setStringAsync,
    clearImageCache: () => Promise.resolve(),
    tokenStorage: browserTokenStorage,
    keyValueStorage: browserKeyValueStorage,
    networkStatus: browserNetworkStatus,
    crashReporter: consoleCrashReporter,
    haptics: { playConfirmation: () => undefined },
    filePicker: browserFilePicker,
    photoPicker: browserPhotoPicker,
    photoStore: browserPhotoStore,
    urlOpener: browserUrlOpener,
    codeScanner: browserCodeScanner,
    billing: createHostedBilling(browserUrlOpener.openUrl),
    downloads: browserDownloads,
    shareSheet: browserShareSheet,
  };
}
