import type { UrlOpener } from '../../src/adapters/url-opener';

export const browserUrlOpener: UrlOpener = {
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve('opened');
  },
  openAppSettings() {
    window.alert('On a phone, this opens the system settings of the app.');
    return Promise.resolve();
  },
};
