import { addEventListener, configure } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, Linking } from 'react-native';
import { getDeviceLocale } from '../../src/adapters/device-locale';
import { applyNativeLayoutDirection } from '../../src/adapters/layout-direction';
import { createNativeNetworkStatus } from '../../src/adapters/network-status';
import { nativeTokenStorage } from '../../src/adapters/token-storage';
import { nativeUrlOpener } from '../../src/adapters/url-opener';
import { createFakeDependencies } from '../support/create-fake-dependencies';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('network status', () => {
  test.each([
    { isConnected: true, isInternetReachable: true, expectedIsOnline: true },
    { isConnected: true, isInternetReachable: null, expectedIsOnline: true },
    { isConnected: true, isInternetReachable: false, expectedIsOnline: false },
    { isConnected: false, isInternetReachable: false, expectedIsOnline: false },
  ])(
    'reports $expectedIsOnline for isConnected $isConnected, isInternetReachable $isInternetReachable',
    ({ expectedIsOnline, ...netInfoState }) => {
      addEventListener.mockImplementation((netInfoListener) => netInfoListener(netInfoState));
      const listener = jest.fn();

      createNativeNetworkStatus('https://api.example.com').subscribe(listener);

      expect(listener).toHaveBeenCalledWith(expectedIsOnline);
    },
  );

  test("checks reachability against the server's health endpoint", () => {
    createNativeNetworkStatus('https://api.example.com');

    expect(configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });
});

describe('layout direction, in an app that started left-to-right', () => {
  test('forces right-to-left and reloads', async () => {
    const { keyValueStorage } = createFakeDependencies();
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

    await applyNativeLayoutDirection(keyValueStorage, 'rtl');

    expect(forceRtl).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test("disallows the system's right-to-left layout for a left-to-right language", async () => {
    const { keyValueStorage } = createFakeDependencies();
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

    await applyNativeLayoutDirection(keyValueStorage, 'ltr');

    expect(allowRtl).toHaveBeenCalledWith(false);
  });

  test('does not reload for the current direction', async () => {
    const { keyValueStorage } = createFakeDependencies();

    await applyNativeLayoutDirection(keyValueStorage, 'ltr');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('does not reload again when the first reload had no effect', async () => {
    const { keyValueStorage } = createFakeDependencies();
    await applyNativeLayoutDirection(keyValueStorage, 'rtl');

    await applyNativeLayoutDirection(keyValueStorage, 'rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('device locale', () => {
  test("returns every language and the first locale's region", () => {
    getLocales.mockReturnValue([
      { languageCode: 'tr', regionCode: 'DE', currencyCode: 'EUR' },
      { languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
    ]);
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

    expect(getDeviceLocale()).toEqual({
      languageCodes: ['tr', 'en'],
      countryCode: 'DE',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
    });
  });

  test('substitutes no default for a missing setting', () => {
    getLocales.mockReturnValue([{ languageCode: null, regionCode: null, currencyCode: null }]);
    getCalendars.mockReturnValue([{ timeZone: null }]);

    expect(getDeviceLocale()).toEqual({
      languageCodes: [],
      countryCode: null,
      currency: null,
      timeZone: null,
    });
  });
});

describe('token storage', () => {
  test('reads the written token', async () => {
    await nativeTokenStorage.writeToken('session-token');

    expect(await nativeTokenStorage.readToken()).toBe('session-token');
  });

  test('reads null after deletion', async () => {
    await nativeTokenStorage.writeToken('session-token');

    await nativeTokenStorage.deleteToken();

    expect(await nativeTokenStorage.readToken()).toBeNull();
  });
});

describe('URL opener', () => {
  test('returns opened when an app handles the URL', async () => {
    Linking.openURL.mockResolvedValue(true);

    expect(await nativeUrlOpener.openUrl('tel:+12125550147')).toBe('opened');
  });

  test('returns unsupported when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await nativeUrlOpener.openUrl('tel:+12125550147')).toBe('unsupported');
  });
});
