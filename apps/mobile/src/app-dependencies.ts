import { createContext, use } from 'react';
import type { Billing } from './adapters/billing';
import type { CodeScanner } from './adapters/code-scanner';
import type { CrashReporter } from './adapters/crash-reporter';
import type { DeviceLocale } from './adapters/device-locale';
import type { Downloads } from './adapters/downloads';
import type { FilePicker } from './adapters/file-picker';
import type { Haptics } from './adapters/haptics';
import type { KeyValueStorage } from './adapters/key-value-storage';
import type { LayoutDirection } from './adapters/layout-direction';
import type { NetworkStatus } from './adapters/network-status';
import type { PhotoPicker } from './adapters/photo-picker';
import type { PhotoStore } from './adapters/photo-store';
import type { ShareSheet } from './adapters/share-sheet';
import type { TokenStorage } from './adapters/token-storage';
import type { UrlOpener } from './adapters/url-opener';

/** Everything that touches the device or the network. An entry point supplies the values. */
export interface AppDependencies {
  apiBaseUrl: string;
  fetch: typeof fetch;
  getCurrentTime: () => Date;
  /** Returns a random UUID. */
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  applyLayoutDirection: (direction: LayoutDirection) => Promise<void>;
  copyToClipboard: (text: string) => Promise<unknown>;
  clearImageCache: () => Promise<unknown>;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  crashReporter: CrashReporter;
  haptics: Haptics;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  urlOpener: UrlOpener;
  codeScanner: CodeScanner;
  billing: Billing;
  downloads: Downloads;
  shareSheet: ShareSheet;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext ancestor');
  }
  return dependencies;
}
