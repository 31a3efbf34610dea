import { getPremiumPriceEndpoint } from '@shoe-repair/contract/billing';
import { simulateBillingAction } from '../../apps/server/test/support/billing.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

function createSubscriberScenario(name: string, actions: string[]): Scenario {
  return {
    name,
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      for (const action of actions) {
        await simulateBillingAction(owner, action);
      }
      await openApp(owner, '/paywall');
      await page.getByRole('button', { name: 'Manage subscription' }).waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'paywall',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createOwner(server), '/paywall');
      await page.getByText(translate('Cancel any time. Your records always stay.')).waitFor();
    },
  },
  {
    name: 'paywall-employee',
    async run({ page, server, openApp }) {
      await openApp(await createEmployee(await createOwner(server)), '/paywall');
      await page.getByText('ask the owner').waitFor();
    },
  },
  {
    name: 'paywall-unavailable',
    async run({ page, server, openApp }) {
      await page.route(`**${getPremiumPriceEndpoint.path}`, (route) =>
        route.fulfill({ json: { monthlyPrice: null } }),
      );
      await openApp(await createOwner(server), '/paywall');
      await page.getByText('Purchases are unavailable.').waitFor();
    },
  },
  {
    name: 'paywall-error',
    async run({ page, server, openApp, network }) {
      await network.reject(getPremiumPriceEndpoint, 'billingUnavailable');
      await openApp(await createOwner(server), '/paywall');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'paywall-purchase-pending',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/paywall');
      await page.getByRole('button', { name: 'Subscribe' }).click();
      await page.getByText('Purchase pending.').waitFor();
    },
  },
  createSubscriberScenario('subscription-active', ['pay']),
  createSubscriberScenario('subscription-ending', ['pay', 'cancel']),
  createSubscriberScenario('subscription-past-due', ['pay', 'failRenewal']),
  {
    name: 'web-billing-return',
    async run({ page, server }) {
      await page.goto(`${server.url}/billing/return?result=completed`);
    },
  },
];
