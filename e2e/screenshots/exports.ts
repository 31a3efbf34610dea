import { getExportEndpoint } from '@shoe-repair/contract/exports';
import { createOwner } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'export',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createOwner(server), '/business/export');
      await page.getByText(translate('Your records are yours')).waitFor();
    },
  },
  {
    name: 'export-pending',
    async run({ page, server, openApp, network }) {
      await network.suspend(getExportEndpoint);
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('button', { name: 'Export records' }).click();
      await page.getByRole('button', { name: 'Export: Receipts' }).click();
      await page.getByText('Preparing the file…').waitFor();
    },
  },
];
