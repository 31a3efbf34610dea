import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { createThreeItemReceipt, handOverItems } from '../../apps/server/test/support/pickup.ts';
import {
  buildItemInput,
  cancelReceipt,
  createReceipt,
  editReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createSampleReceipt } from '../support/create-sample-receipt.ts';
import { createOwnerWithPrices, pressButton, toggleService } from '../support/receipt-form.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

async function openEditForm({ server, openApp }: ScenarioContext) {
  const owner = await createOwnerWithPrices(server);
  const receipt = await createSampleReceipt(owner, { notes: 'Scuff on the left toe' });
  await openApp(owner, `/receipts/${receipt.id}/edit`);
  return { owner, receipt };
}

async function saveStaleEdit(context: ScenarioContext, changeReceipt) {
  const { owner, receipt } = await openEditForm(context);
  await toggleService(context.page, 'Dyeing');
  await changeReceipt(owner, receipt);
  await pressButton(context.page, 'Save changes');
  await context.page.getByRole('alert').filter({ hasText: 'This receipt' }).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'edit-receipt',
    isMainScreen: true,
    async run(context) {
      await openEditForm(context);
      await context.page.getByRole('checkbox', { name: '60', checked: true }).waitFor();
    },
  },
  {
    name: 'edit-receipt-items',
    async run({ page, server, openApp }) {
      const owner = await createOwnerWithPrices(server, { plan: 'premium' });
      const items = ['Leather handbag', 'Belt'].map((description) =>
        buildItemInput(owner, { description, servicePrice: 2_500, price: 2_000 }),
      );
      const { id } = await createReceipt(owner, { items });
      await openApp(owner, `/receipts/${id}/edit`);
      await page.getByRole('checkbox', { name: 'Dyeing' }).nth(1).waitFor();
    },
  },
  {
    name: 'edit-receipt-partly-handed-over',
    async run({ page, server, openApp }) {
      const owner = await createOwnerWithPrices(server, { plan: 'premium' });
      const { id } = await handOverItems(owner, await createThreeItemReceipt(owner), [0]);
      await openApp(owner, `/receipts/${id}/edit`);
      await page.getByText('This item was handed over').waitFor();
    },
  },
  {
    name: 'edit-receipt-refund',
    async run(context) {
      await openEditForm(context);
      await context.page.getByLabel('Price', { exact: true }).fill('20');
      await pressButton(context.page, 'Save changes');
      await context.page.getByRole('button', { name: 'Refund and save' }).waitFor();
    },
  },
  { name: 'edit-receipt-stale', run: (context) => saveStaleEdit(context, editReceipt) },
  { name: 'edit-receipt-cancelled', run: (context) => saveStaleEdit(context, cancelReceipt) },
  {
    name: 'edit-receipt-no-permission',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const { id } = await createReceipt(owner);
      await openApp(await createEmployee(owner), `/receipts/${id}/edit`);
      await page.getByText('You cannot edit receipts').waitFor();
    },
  },
  {
    name: 'edit-receipt-loading',
    async run(context) {
      await context.network.suspend(getReceiptEndpoint);
      await openEditForm(context);
      await context.page.getByRole('heading', { name: 'Edit receipt' }).waitFor();
    },
  },
  {
    name: 'edit-receipt-error',
    async run(context) {
      await context.network.reject(getReceiptEndpoint, 'internalError');
      await openEditForm(context);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
