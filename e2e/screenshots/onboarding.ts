import { listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import { signIn } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'welcome',
    async run({ page, server, openApp }) {
      await openApp(await signIn(server));
      await page.getByRole('button', { name: 'Join a business' }).waitFor();
    },
  },
  {
    name: 'create-business',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await signIn(server), '/create-business');
      await page.getByRole('textbox', { name: translate('Business name') }).fill('Corner Cobbler');
    },
  },
  {
    name: 'create-business-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listRegionsEndpoint);
      await openApp(await signIn(server), '/create-business');
      await page.getByRole('heading', { name: 'Create a business' }).waitFor();
    },
  },
  {
    name: 'create-business-invalid',
    async run({ page, server, openApp }) {
      await openApp(await signIn(server), '/create-business');
      await page.getByRole('button', { name: 'Create business' }).click();
      await page.getByText('Choose one from the list.').waitFor();
    },
  },
  {
    name: 'create-business-currencies',
    async run({ page, server, openApp }) {
      await openApp(await signIn(server), '/create-business');
      await page.getByRole('button', { name: 'Currency' }).click();
      await page.getByRole('searchbox').fill('dinar');
      await page.getByRole('radio', { name: 'Kuwaiti Dinar' }).waitFor();
    },
  },
  {
    name: 'join-business-invalid',
    async run({ page, server, openApp }) {
      await openApp(await signIn(server), '/join-business');
      await page.getByRole('textbox', { name: 'Invite code' }).fill('K7MP-4XQ2');
      await page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
      await page.getByRole('button', { name: 'Join business' }).click();
      await page.getByText('That invite code is wrong, used or expired.').waitFor();
    },
  },
  {
    name: 'join-business-offline',
    async run({ page, server, openApp, network }) {
      await openApp(await signIn(server), '/join-business');
      await page.getByRole('textbox', { name: 'Invite code' }).fill('K7MP-4XQ2');
      await network.setOnline(false);
      await page.getByText('You are offline.').waitFor();
    },
  },
];
