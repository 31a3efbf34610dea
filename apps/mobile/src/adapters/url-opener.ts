import { Linking } from 'react-native';

export interface UrlOpener {
  /** Resolves to `unsupported` when no installed app handles `url`. */
  openUrl: (url: string) => Promise<'opened' | 'unsupported'>;
  openAppSettings: () => Promise<void>;
}

export const nativeUrlOpener: UrlOpener = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return 'opened';
    } catch {
      return 'unsupported';
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
