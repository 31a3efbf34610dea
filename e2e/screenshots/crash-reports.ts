import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createOwner } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'recovery',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const account = await owner.callEndpoint(getAccountEndpoint, {});
      // Home throws while it formats today's date in an unknown time zone.
      account.membership.business.timeZone = 'Unknown/Zone';
      await page.route(`**${getAccountEndpoint.path}`, (route) => route.fulfill({ json: account }));
      await openApp(owner);
      await page.getByRole('button', { name: 'Restart the app' }).waitFor();
    },
  },
];
