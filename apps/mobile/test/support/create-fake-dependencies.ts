import { randomUUID } from 'node:crypto';
import { CURRENT_TIME } from './current-time';
import { createFakeCodeScanner } from './fake-code-scanner';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { createFakePhotoStore } from './fake-photo-store';
import { createFakeDownloads } from './fake-downloads';

/** In-memory implementations of `AppDependencies`, except `fetch`, which the fake API supplies. */
export function createFakeDependencies({ token = null, isOnline = true, language = 'en' } = {}) {
  return {
    apiBaseUrl: 'https://api.example.com',
    getCurrentTime: () => new Date(CURRENT_TIME),
    generateId: () => randomUUID(),
    getDeviceLocale: () => ({
      languageCodes: [language],
      countryCode: 'US',
      currency: 'USD',
      timeZone: 'America/New_York',
    }),
    applyLayoutDirection: jest.fn(async () => {}),
    copyToClipboard: jest.fn(async () => {}),
    clearImageCache: jest.fn(async () => {}),
    tokenStorage: createFakeTokenStorage(token),
    keyValueStorage: createFakeKeyValueStorage(),
    networkStatus: createFakeNetworkStatus(isOnline),
    crashReporter: createFakeCrashReporter(),
    haptics: { playConfirmation: jest.fn() },
    shareSheet: { openShareSheet: jest.fn(async () => 'chosen') },
    downloads: createFakeDownloads(),
    filePicker: { pickFile: jest.fn(async () => null) },
    photoPicker: { pickPhotos: jest.fn(async () => ({ status: 'cancelled' })) },
    photoStore: createFakePhotoStore(),
    billing: {
      startPurchase: jest.fn(async () => {}),
      manageSubscription: jest.fn(async () => {}),
    },
    codeScanner: createFakeCodeScanner(),
    urlOpener: { openUrl: jest.fn(async () => 'opened'), openAppSettings: jest.fn(async () => {}) },
  };
}

function createFakeTokenStorage(initialToken: string | null) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

function createFakeKeyValueStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createFakeNetworkStatus(isInitiallyOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
