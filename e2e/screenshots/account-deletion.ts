import { requestDeletion } from '../../apps/server/test/support/account-deletion.ts';
import { createEmployee, createOwner, signIn } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'deletion-owner',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createOwner(server), '/account-deletion');
      await page.getByRole('button', { name: translate('Request deletion') }).waitFor();
    },
  },
  {
    name: 'deletion-employee-code',
    async run({ page, server, openApp }) {
      await openApp(await createEmployee(await createOwner(server)), '/account-deletion');
      await page.getByRole('button', { name: 'Request deletion' }).click();
      await page.getByRole('textbox', { name: 'Code' }).click();
    },
  },
  {
    name: 'deletion-scheduled',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await requestDeletion(owner);
      await openApp(owner, '/account-deletion');
      await page.getByRole('button', { name: 'Withdraw the request' }).waitFor();
    },
  },
  {
    name: 'deletion-business-banner',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await requestDeletion(owner);
      await openApp(owner, '/business');
      await page.getByText('This business will be deleted').waitFor();
    },
  },
  {
    name: 'deletion-welcome-banner',
    async run({ page, server, openApp }) {
      const user = await signIn(server);
      await requestDeletion(user);
      await openApp(user);
      await page.getByText('Your account will be deleted').waitFor();
    },
  },
];
