import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { deleteSessionEndpoint } from '@shoe-repair/contract/auth';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const ACCOUNT_WITHOUT_BUSINESS = buildAccount({ membership: null });

async function renderHome() {
  const app = await renderApp();
  await screen.findByRole('tab', { name: 'Home' });
  return app;
}

describe('route guards', () => {
  test('shows sign-in when a signed-out user opens a member route', async () => {
    await renderApp({ url: '/services', account: null });

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  test('shows onboarding when a user without a business opens a member route', async () => {
    await renderApp({ url: '/services', account: ACCOUNT_WITHOUT_BUSINESS });

    expect(await screen.findByText('Welcome to the counter')).toBeOnTheScreen();
  });

  test('shows Home when a member opens sign-in', async () => {
    await renderApp({ url: '/sign-in' });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test.each([
    ['/sign-in', null],
    ['/', buildAccount()],
  ])('leads from an unknown link to %s', async (expectedPathname, account) => {
    const { user } = await renderApp({ url: '/unknown', account });

    await user.press(await screen.findByRole('button', { name: 'Back to the app' }));

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('start-up', () => {
  test('opens Home offline from the cached account', async () => {
    const { api, dependencies } = await renderHome();
    await screen.unmount();
    api.reject(getAccountEndpoint, 'networkUnavailable');
    const { keyValueStorage } = dependencies;

    await renderApp({ api, isOnline: false, dependencies: { keyValueStorage } });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('offers Retry when no account is cached and the server is unreachable', async () => {
    const api = createFakeApi();
    api.reject(getAccountEndpoint, 'networkUnavailable');
    const { user } = await renderApp({ api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.respond(getAccountEndpoint, buildAccount());

    await user.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('offline banner', () => {
  test('appears when the connection is lost', async () => {
    const { setOnline } = await renderHome();

    await setOnline(false);

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });

  test('disappears when the connection returns', async () => {
    const { setOnline } = await renderHome();
    await setOnline(false);

    await setOnline(true);

    expect(screen.queryByText('You are offline.')).toBeNull();
  });
});

describe('loss of access', () => {
  test('explains an expired session on the sign-in screen', async () => {
    const { api, user } = await renderHome();
    api.reject(getAccountEndpoint, 'unauthenticated');

    await user.press(screen.getByRole('tab', { name: 'Services' }));

    await screen.findByRole('button', { name: 'Send me a code' });
    expect(screen.getByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
  });

  test('explains a removal on the welcome screen', async () => {
    const { api, user } = await renderHome();
    api.respond(getAccountEndpoint, ACCOUNT_WITHOUT_BUSINESS);

    await user.press(screen.getByRole('tab', { name: 'Services' }));

    await screen.findByText('Welcome to the counter');
    expect(screen.getByText('You are no longer a member of Corner Cobbler.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { api, user } = await renderApp({ account: ACCOUNT_WITHOUT_BUSINESS });

    await user.press(await screen.findByRole('button', { name: 'Sign out' }));

    expect(api.getRequests(deleteSessionEndpoint)).toHaveLength(1);
  });

  test('deletes the token although the server is unreachable', async () => {
    const { api, user, dependencies } = await renderApp({ account: ACCOUNT_WITHOUT_BUSINESS });
    api.reject(deleteSessionEndpoint, 'networkUnavailable');

    await user.press(await screen.findByRole('button', { name: 'Sign out' }));

    await screen.findByRole('button', { name: 'Send me a code' });
    expect(await dependencies.tokenStorage.readToken()).toBeNull();
  });
});
