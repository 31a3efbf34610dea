import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { signIn } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

const CODE_SCREEN_URL = '/sign-in-code?email=lena@example.com';

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    isMainScreen: true,
    async run({ page, openApp, translate }) {
      await openApp(null);
      await page.getByRole('button', { name: translate('Send me a code') }).waitFor();
    },
  },
  {
    name: 'sign-in-languages',
    async run({ page, openApp }) {
      await openApp(null);
      await page.getByRole('button', { name: 'Language: English' }).click();
      await page.getByRole('radio', { name: 'Türkçe' }).waitFor();
    },
  },
  {
    name: 'sign-in-unreachable',
    async run({ page, openApp, network }) {
      await network.abort(createSignInCodeEndpoint);
      await openApp(null);
      await page.getByRole('textbox', { name: 'Email' }).fill('lena@example.com');
      await page.getByRole('button', { name: 'Send me a code' }).click();
      await page.getByRole('button', { name: 'Retry' }).click({ trial: true });
    },
  },
  {
    name: 'sign-in-code',
    async run({ page, openApp }) {
      await openApp(null, CODE_SCREEN_URL);
      await page.getByText('Check your email').waitFor();
    },
  },
  {
    name: 'sign-in-code-invalid',
    async run({ page, openApp }) {
      await openApp(null, CODE_SCREEN_URL);
      await page.getByRole('textbox', { name: 'Code' }).fill('482913');
      await page.getByText('That code is wrong or has expired.').waitFor();
    },
  },
  {
    name: 'account-error',
    async run({ page, server, openApp, network }) {
      await network.abort(getAccountEndpoint);
      await openApp(await signIn(server));
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'link-not-found',
    async run({ page, openApp }) {
      await openApp(null, '/unknown');
      await page.getByRole('button', { name: 'Back to the app' }).waitFor();
    },
  },
];
