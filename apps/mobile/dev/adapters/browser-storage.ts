import type { KeyValueStorage } from '../../src/adapters/key-value-storage';
import type { TokenStorage } from '../../src/adapters/token-storage';

const TOKEN_KEY = 'preview.sessionToken';

// Sign-out removes every key of the app; the prefix excludes the `preview.` keys from that.
const APP_KEY_PREFIX = 'app.';

export const browserTokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(APP_KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(APP_KEY_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(APP_KEY_PREFIX + key)),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(localStorage)
        .filter((key) => key.startsWith(APP_KEY_PREFIX))
        .map((key) => key.slice(APP_KEY_PREFIX.length)),
    ),
};
