import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'home',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createDemoOwner(server));
      await page.getByText(translate('Mark ready')).first().waitFor();
      await page.waitForLoadState('networkidle');
    },
  },
  {
    name: 'home-overdue',
    async run({ page, server, openApp }) {
      await openApp(await createDemoOwner(server, { historyDayCount: 12 }));
      await page.getByRole('radio', { name: /^Overdue \d/ }).click();
      await page.getByRole('tab', { name: 'Waiting for pickup' }).click();
      await page.getByRole('button', { name: 'Hand over' }).first().waitFor();
    },
  },
  {
    name: 'home-nothing-due',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await createReceipt(owner);
      await openApp(owner);
      await page.getByRole('radio', { name: 'Due today' }).click();
      await page.getByText('Nothing is due today').waitFor();
    },
  },
  {
    name: 'home-no-results',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await createReceipt(owner);
      await openApp(owner);
      await page.getByRole('searchbox').fill('Murphy');
      await page.getByText('No receipts match “Murphy”').waitFor();
    },
  },
  {
    name: 'home-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server));
      await page.getByText('No receipts yet').waitFor();
    },
  },
  {
    name: 'home-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listReceiptsEndpoint);
      await openApp(await createOwner(server));
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'home-error',
    async run({ page, server, openApp, network }) {
      await network.abort(listReceiptsEndpoint);
      await openApp(await createOwner(server));
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'home-free-offline',
    async run({ page, server, openApp, network }) {
      await openApp(await createDemoOwner(server, { plan: 'free', historyDayCount: 3 }));
      await page.getByText('Mark ready').first().waitFor();
      await page.waitForLoadState('networkidle');
      await network.setOnline(false);
      await page.getByText('You are offline').waitFor();
    },
  },
  {
    name: 'all-receipts',
    async run({ page, server, openApp }) {
      await openApp(await createDemoOwner(server), '/receipts');
      await page.getByRole('radio', { name: 'Handed over' }).click();
      await page.getByRole('button', { name: 'Handed over' }).first().waitFor();
    },
  },
];
