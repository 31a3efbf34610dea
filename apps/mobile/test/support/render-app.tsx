import path from 'node:path';
import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../src/app-providers';
import { buildAccount } from './builders/build-account';
import { createFakeDependencies } from './create-fake-dependencies';
import { createFakeApi } from './fake-api';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

/**
 * Renders the real routes at `url` on fake timers, signed in as `account` or signed out if it is
 * `null`. `dependencies` replaces individual fakes.
 */
export async function renderApp({
  url = '/',
  api = createFakeApi(),
  account = buildAccount(),
  isOnline = true,
  dependencies: dependencyOverrides = {},
} = {}) {
  if (account && !api.hasResponse(getAccountEndpoint)) {
    api.respond(getAccountEndpoint, account);
  }
  const token = account ? 'session-token' : null;
  const dependencies = {
    ...createFakeDependencies({ token, isOnline, language: account?.user.language }),
    fetch: api.fetch,
    ...dependencyOverrides,
  };

  await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });

  return {
    api,
    dependencies,
    user: userEvent.setup(),
    setOnline: (nextIsOnline: boolean) =>
      act(() => dependencies.networkStatus.setOnline(nextIsOnline)),
  };
}
