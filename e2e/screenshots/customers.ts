import {
  getCustomerEndpoint,
  listCustomersEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { createCustomer, updateCustomer } from '../../apps/server/test/support/customers.ts';
import { listAllRows } from '../../apps/server/test/support/list-all-rows.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import type { Scenario } from '../support/scenario.ts';

const NOTES = 'Prefers leather soles. Collects after 17:00.';

export const scenarios: Scenario[] = [
  {
    name: 'customers',
    isMainScreen: true,
    async run({ page, server, openApp }) {
      const owner = await createDemoOwner(server);
      const { data } = await owner.callEndpoint(listCustomersEndpoint, {});
      await openApp(owner, '/customers');
      await page.getByRole('button', { name: data[0].name }).first().waitFor();
      await page.waitForLoadState('networkidle');
    },
  },
  {
    name: 'customer',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      const owner = await createDemoOwner(server, { historyDayCount: 14 });
      const customers = await listAllRows(owner, listCustomersEndpoint, { limit: 100 });
      const [customer] = customers
        .filter(({ balance }) => balance > 0)
        .sort((first, second) => second.receiptCount - first.receiptCount);
      await updateCustomer(owner, customer, { notes: NOTES });
      await openApp(owner, `/customers/${customer.id}`);
      await page.getByRole('button', { name: translate('Edit customer') }).waitFor();
      await page.waitForLoadState('networkidle');
    },
  },
  {
    name: 'customers-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/customers');
      await page.getByText('No customers yet').waitFor();
    },
  },
  {
    name: 'customers-no-results',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await createCustomer(owner);
      await openApp(owner, '/customers');
      await page.getByRole('searchbox').fill('Murphy');
      await page.getByText('No customers match “Murphy”').waitFor();
    },
  },
  {
    name: 'customers-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listCustomersEndpoint);
      await openApp(await createOwner(server, { plan: 'premium' }), '/customers');
      await page.getByRole('searchbox').waitFor();
    },
  },
  {
    name: 'customers-error',
    async run({ page, server, openApp, network }) {
      await network.abort(listCustomersEndpoint);
      await openApp(await createOwner(server, { plan: 'premium' }), '/customers');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'customers-locked',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server));
      await page.getByRole('tab', { name: 'Customers' }).click();
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'See Premium' }).waitFor();
    },
  },
  {
    name: 'customer-without-receipts',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      const name = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen y Fernández de Córdoba';
      await openApp(owner, `/customers/${(await createCustomer(owner, { name })).id}`);
      await page.getByText('No receipts yet', { exact: true }).waitFor();
    },
  },
  {
    name: 'customer-loading',
    async run({ page, server, openApp, network }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await network.suspend(getCustomerEndpoint);
      await openApp(owner, `/customers/${(await createCustomer(owner)).id}`);
      await page.getByRole('button', { name: 'Back' }).waitFor();
    },
  },
  {
    name: 'customer-form',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/customers/new');
      await page.getByRole('checkbox', { name: 'No phone' }).waitFor();
    },
  },
  {
    name: 'customer-form-known-phone',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await createCustomer(owner, { phone: '085 555 0147' });
      await openApp(owner, '/customers/new');
      await page.getByRole('textbox', { name: 'Name' }).fill('Elif');
      await page.getByRole('textbox', { name: 'Phone' }).fill('085 555 0147');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByRole('button', { name: 'Open that customer' }).waitFor();
    },
  },
  {
    name: 'customer-form-conflict',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      const customer = await createCustomer(owner, { phone: '085 555 0147' });
      await openApp(owner, `/customers/${customer.id}/edit`);
      await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
      await updateCustomer(owner, customer, { notes: 'Always pays by card.' });
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Always pays by card.').waitFor();
    },
  },
  {
    name: 'customer-form-no-permission',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await openApp(await createEmployee(owner), '/customers/new');
      await page.getByText('You cannot add or edit customers').waitFor();
    },
  },
];
