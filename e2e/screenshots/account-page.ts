import { requestDeletion } from '../../apps/server/test/support/account-deletion.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { openAccountPage } from '../support/open-account-page.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'web-account-sign-in',
    async run({ page, server }) {
      await page.goto(`${server.url}/account`);
    },
  },
  {
    name: 'web-account',
    isMainScreen: true,
    async run({ page, server }) {
      await openAccountPage(page, await createOwner(server));
    },
  },
  {
    name: 'web-account-code-error',
    async run({ page, server }) {
      await openAccountPage(page, await createOwner(server));
      await page.getByRole('button', { name: 'Request deletion' }).click();
      await page.getByRole('button', { name: 'Delete business and account' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'web-account-deletion-scheduled',
    async run({ page, server }) {
      const owner = await createOwner(server);
      await requestDeletion(owner);
      await openAccountPage(page, owner);
    },
  },
];
