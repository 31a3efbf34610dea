import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import {
  createOwnerWithPrices,
  pressButton,
  toggleService,
  typeNewCustomer,
} from '../support/receipt-form.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

async function searchCustomer({ page, server, openApp, translate }: ScenarioContext) {
  const owner = await createOwnerWithPrices(server);
  await createReceipt(owner, { customer: { name: 'Elif Demir', phone: '085 555 0147' } });
  await createReceipt(owner, { customer: { name: 'Amelia Byrne', phone: '085 555 0112' } });
  await openApp(owner, '/receipts/new');
  await page.getByLabel(translate("Customer's name or phone")).fill('Eli');
  await page.getByRole('button', { name: /Elif Demir.*0147/ }).waitFor();
}

async function fillForm(context: ScenarioContext) {
  const { page, translate } = context;
  await searchCustomer(context);
  await page.getByRole('button', { name: /Elif Demir.*0147/ }).click();
  await page.getByLabel(translate('Paid now')).fill('30');
  // Prices identify the services in every language.
  await toggleService(page, '60');
  await toggleService(page, '40');
}

export const scenarios: Scenario[] = [
  {
    name: 'quick-receipt',
    isMainScreen: true,
    async run(context) {
      await fillForm(context);
      await pickPhotos(context.page, 2, context.translate);
      await context.page
        .getByRole('button')
        .locator('img[src^="blob:"], img[src^="data:"]')
        .nth(1)
        .waitFor();
    },
  },
  {
    name: 'quick-receipt-paid-in-full',
    async run(context) {
      await fillForm(context);
      await context.page.getByRole('checkbox', { name: 'In full' }).click();
      await expect(context.page.getByRole('radio', { name: 'Card' })).toBeInViewport({ ratio: 1 });
    },
  },
  {
    name: 'quick-receipt-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithPrices(server), '/receipts/new');
      await page.getByRole('checkbox', { name: 'Dyeing' }).waitFor();
    },
  },
  { name: 'quick-receipt-customer-search', run: searchCustomer },
  {
    name: 'quick-receipt-unpriced-service',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/receipts/new');
      await typeNewCustomer(page);
      await toggleService(page, 'Dyeing');
      await page.keyboard.type('35');
      await page.getByRole('button', { name: 'Keep €35 as the list price' }).waitFor();
    },
  },
  {
    name: 'quick-receipt-invalid',
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithPrices(server), '/receipts/new');
      await typeNewCustomer(page, 'Amira Haddad', '085 555');
      await page.getByLabel('Total').fill('1,2,3');
      await pressButton(page, 'Save');
      await page.getByText('This phone number is too short.').waitFor();
    },
  },
  {
    name: 'quick-receipt-pickup-calendar',
    async run(context) {
      await fillForm(context);
      await pressButton(context.page, 'Choose another pickup date');
      await context.page.getByRole('dialog', { name: 'Pickup date' }).waitFor();
    },
  },
  {
    name: 'quick-receipt-next-pair',
    async run(context) {
      await fillForm(context);
      await pressButton(context.page, 'Save and next pair');
      await context.page.getByText('Saved so far').waitFor();
    },
  },
  {
    name: 'quick-receipt-restored',
    async run(context) {
      await fillForm(context);
      await context.page.reload();
      await context.page.getByRole('checkbox', { name: 'Half-sole', checked: true }).waitFor();
    },
  },
  {
    name: 'quick-receipt-unsaved-prompt',
    async run(context) {
      await fillForm(context);
      await context.page.goto(`/receipts/new?customerId=${randomUUID()}&customerName=Jonas`);
      await context.page.getByRole('button', { name: 'Continue that receipt' }).waitFor();
    },
  },
  {
    name: 'home-unsaved-receipt',
    async run(context) {
      await fillForm(context);
      await context.page.goto('/');
      await context.page.getByText('Amelia Byrne').waitFor();
    },
  },
  {
    name: 'quick-receipt-already-saved',
    async run(context) {
      const { page, network } = context;
      await fillForm(context);
      await network.dropResponse(createReceiptEndpoint);
      await pressButton(page, 'Save');
      await page.getByText('The server cannot be reached.').waitFor();
      await network.restore();
      await toggleService(page, 'Sole replacement');
      await pressButton(page, 'Save');
      await page.getByRole('button', { name: 'Update receipt 3' }).waitFor();
    },
  },
  {
    name: 'quick-receipt-discard',
    async run(context) {
      await fillForm(context);
      await pressButton(context.page, 'Close');
      await context.page.getByRole('button', { name: 'Keep editing' }).waitFor();
    },
  },
  {
    name: 'quick-receipt-offline',
    async run(context) {
      await fillForm(context);
      await context.network.setOnline(false);
      await context.page.getByText('You are offline.').waitFor();
    },
  },
  {
    name: 'quick-receipt-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listServicesEndpoint);
      await openApp(await createOwner(server), '/receipts/new');
      await page.getByRole('heading', { name: 'Services' }).waitFor();
    },
  },
  {
    name: 'quick-receipt-error',
    async run({ page, server, openApp, network }) {
      await network.reject(listServicesEndpoint, 'internalError');
      await openApp(await createOwner(server), '/receipts/new');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
