import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

async function renderSignIn() {
  const api = createFakeApi();
  api.respond(createSignInCodeEndpoint, {});
  api.respond(createSessionEndpoint, { token: 'issued-token' });
  api.respond(getAccountEndpoint, buildAccount());
  return renderApp({ api, account: null });
}

async function requestCode(user, email) {
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function renderCodeScreen() {
  const app = await renderSignIn();
  await requestCode(app.user, 'sam+shop@example.com');
  return { ...app, codeField: await screen.findByLabelText('Code') };
}

describe('email screen', () => {
  test('requests a code for the trimmed, lowercase email', async () => {
    const { api, user } = await renderSignIn();

    await requestCode(user, ' Sam@Example.com ');

    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
    expect(api.getRequests(createSignInCodeEndpoint)).toEqual([
      { email: 'sam@example.com', language: 'en' },
    ]);
  });

  test.each([
    ['', 'Fill this in.'],
    ['sam@example', 'Enter a complete email address, like name@example.com.'],
  ])('rejects the email "%s" without a request', async (email, expectedMessage) => {
    const { api, user } = await renderSignIn();

    await requestCode(user, email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests(createSignInCodeEndpoint)).toEqual([]);
  });

  test('retries from the toast after the server was unreachable', async () => {
    const { api, user } = await renderSignIn();
    api.reject(createSignInCodeEndpoint, 'networkUnavailable');
    await requestCode(user, 'sam@example.com');
    await screen.findByText('The server cannot be reached. Check your connection.');
    api.respond(createSignInCodeEndpoint, {});

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('offers no Retry when the request is rate-limited', async () => {
    const { api, user } = await renderSignIn();
    api.reject(createSignInCodeEndpoint, 'rateLimited');

    await requestCode(user, 'sam@example.com');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('code screen', () => {
  test('stores the token once the sixth digit is typed', async () => {
    const { user, codeField, dependencies } = await renderCodeScreen();

    await user.type(codeField, '482913', { skipBlur: true });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(await dependencies.tokenStorage.readToken()).toBe('issued-token');
  });

  test.each(['٤٨٢٩١٣', '482 913', '４８２９１３'])('submits "%s" as 482913', async (codeText) => {
    const { api, user, codeField } = await renderCodeScreen();

    await user.paste(codeField, codeText);

    await screen.findByRole('tab', { name: 'Home' });
    expect(api.getRequests(createSessionEndpoint)).toEqual([
      { email: 'sam+shop@example.com', code: '482913', requestId: expect.any(String) },
    ]);
  });

  test('requests one-time-code autofill', async () => {
    const { codeField } = await renderCodeScreen();

    expect(codeField).toHaveProp('autoComplete', 'one-time-code');
  });

  test('rejects an incomplete code without a request', async () => {
    const { api, user, codeField } = await renderCodeScreen();
    await user.paste(codeField, '4829');

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('Enter exactly 6 characters.')).toBeOnTheScreen();
    expect(api.getRequests(createSessionEndpoint)).toEqual([]);
  });

  test('explains a wrong code', async () => {
    const { api, user, codeField } = await renderCodeScreen();
    api.reject(createSessionEndpoint, 'invalidSignInCode');

    await user.paste(codeField, '000000');

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('retries the same code from the toast after the server was unreachable', async () => {
    const { api, user, codeField } = await renderCodeScreen();
    api.reject(createSessionEndpoint, 'networkUnavailable');
    await user.paste(codeField, '482913');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.respond(createSessionEndpoint, { token: 'issued-token' });

    await user.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('clears the field when a new code is sent', async () => {
    const { user, codeField } = await renderCodeScreen();
    await user.paste(codeField, '4829');

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    await screen.findByText('A new code is on its way.');
    expect(codeField).toHaveDisplayValue('');
  });

  test('requests a new code for the same email', async () => {
    const { api, user } = await renderCodeScreen();

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(api.getRequests(createSignInCodeEndpoint)).toMatchObject([
      { email: 'sam+shop@example.com' },
      { email: 'sam+shop@example.com' },
    ]);
  });

  test('returns to the typed email on Cancel', async () => {
    const { user } = await renderCodeScreen();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('sam+shop@example.com');
  });
});

describe('language picker', () => {
  async function chooseArabic(user) {
    await user.press(await screen.findByRole('button', { name: 'Language: English' }));
    await user.press(await screen.findByRole('radio', { name: 'العربية' }));
  }

  test('applies the right-to-left direction for Arabic', async () => {
    const { user, dependencies } = await renderSignIn();

    await chooseArabic(user);

    expect(dependencies.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
  });

  test('keeps the chosen language after a restart', async () => {
    const { user, dependencies } = await renderSignIn();
    await chooseArabic(user);
    await screen.unmount();

    await renderApp({ account: null, dependencies });

    expect(await screen.findByText('العربية')).toBeOnTheScreen();
  });

  test.each([
    [['sv', 'de', 'en'], 'Deutsch'],
    [['sv'], 'English'],
  ])('starts a device that prefers %j in %s', async (languageCodes, expectedLanguageName) => {
    await renderApp({
      account: null,
      dependencies: { getDeviceLocale: () => ({ languageCodes }) },
    });

    expect(await screen.findByText(expectedLanguageName)).toBeOnTheScreen();
  });
});
