import type { AppDependencies } from '../app-dependencies';
import { LANGUAGE_STORAGE_KEY } from '../i18n/interface-language';

/** Deletes everything that the app has cached on disk, except the interface language. */
export async function clearDeviceData(dependencies: AppDependencies): Promise<void> {
  const { keyValueStorage } = dependencies;
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key !== LANGUAGE_STORAGE_KEY);
  await Promise.all([
    ...keys.map((key) => keyValueStorage.removeItem(key)),
    dependencies.clearImageCache(),
    dependencies.photoStore.deleteAllPhotos(),
    dependencies.downloads.deleteDownloads(),
  ]);
}
