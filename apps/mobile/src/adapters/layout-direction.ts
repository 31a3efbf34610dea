import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { KeyValueStorage } from './key-value-storage';

export type LayoutDirection = 'ltr' | 'rtl';

const REQUESTED_DIRECTION_KEY = 'requestedLayoutDirection';

/** React Native reads the layout direction once at start, so a change reloads the app. */
export async function applyNativeLayoutDirection(
  keyValueStorage: KeyValueStorage,
  direction: LayoutDirection,
): Promise<void> {
  const isRightToLeft = direction === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);

  // One reload per requested direction: a host that ignores `forceRTL` cannot cause a reload loop.
  const previousDirection = await keyValueStorage.getItem(REQUESTED_DIRECTION_KEY);
  if (previousDirection === direction) {
    return;
  }
  await keyValueStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRightToLeft) {
    await reloadAppAsync();
  }
}
