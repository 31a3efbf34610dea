import {
  changeItemStatus,
  createReadyReceipt,
  createThreeItemReceipt,
  handOverItems,
  setRackLocation,
} from '../../apps/server/test/support/pickup.ts';
import { createReceipt, handOverReceipt } from '../../apps/server/test/support/receipts.ts';
import { getStatusToken } from '../../apps/server/test/support/sharing.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import { createSampleReceipt } from '../support/create-sample-receipt.ts';
import { findDemoReceipt } from '../support/find-demo-receipt.ts';
import { createOwnerWithPrices, pressButton } from '../support/receipt-form.ts';
import type { Scenario } from '../support/scenario.ts';

/** Item 1 is handed over, item 2 is ready on rack B4, and item 3 is open. */
async function createPartialPickup(server) {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createThreeItemReceipt(owner, { paidAmount: 3_000 });
  await handOverItems(owner, receipt, [0]);
  await changeItemStatus(owner, receipt, [1], 'ready');
  await setRackLocation(owner, receipt.id, 'B4');
  return { owner, receipt };
}

async function createCompletePickup(server) {
  const owner = await createOwnerWithPrices(server);
  const { id } = await createSampleReceipt(owner, { paidAmount: 10_000 });
  return { owner, receipt: await handOverReceipt(owner, id) };
}

export const scenarios: Scenario[] = [
  {
    name: 'uncollected-receipts',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createDemoOwner(server));
      await page
        .getByRole('radio', { name: translate('Ready', { context: 'receipt status' }) })
        .click();
      await page.getByText(translate('No pickup message yet')).first().waitFor();
    },
  },
  {
    name: 'search-open-receipt',
    async run({ page, server, openApp }) {
      const owner = await createDemoOwner(server);
      const { customer } = await findDemoReceipt(owner, 'open');
      await openApp(owner);
      await page.getByRole('searchbox').fill(customer.name.slice(0, 2));
      await page.getByText('Is the customer here?').first().waitFor();
    },
  },
  {
    name: 'rack-location',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await createSampleReceipt(owner);
      await openApp(owner);
      await pressButton(page, 'Mark ready: receipt 1');
      await pressButton(page, 'Rack location Add');
      await page.getByRole('textbox', { name: 'Rack location' }).fill('B4');
    },
  },
  {
    name: 'partial-pickup-receipt',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      const { owner, receipt } = await createPartialPickup(server);
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('heading', { name: translate('History') }).waitFor();
    },
  },
  {
    name: 'partial-pickup-handover',
    async run({ page, server, openApp }) {
      const { owner, receipt } = await createPartialPickup(server);
      await setRackLocation(owner, (await createReadyReceipt(owner)).id, 'C1');
      await openApp(owner, `/receipts/${receipt.id}`);
      await pressButton(page, 'Hand over');
      await page.getByText('Also ready for this customer').waitFor();
    },
  },
  {
    name: 'partial-pickup-message',
    async run({ page, server, openApp }) {
      const { owner, receipt } = await createPartialPickup(server);
      await openApp(owner, `/share?receiptIds=${receipt.id}&kind=ready`);
      await page.getByRole('img', { name: 'Receipt 1' }).waitFor();
    },
  },
  {
    name: 'partial-pickup-status-page',
    async run({ page, server }) {
      const { owner, receipt } = await createPartialPickup(server);
      await page.goto(`${server.url}/r/${await getStatusToken(owner, receipt.id)}`);
      await page.getByText('1 of 3 items is ready for pickup.').waitFor();
    },
  },
  {
    name: 'rework-form',
    async run({ page, server, openApp }) {
      const { owner, receipt } = await createCompletePickup(server);
      await openApp(owner, `/receipts/${receipt.id}`);
      await pressButton(page, 'Take in again');
      await page.getByRole('switch', { name: 'Free of charge' }).click();
      await page.getByRole('checkbox', { name: 'Half-sole' }).waitFor();
    },
  },
  {
    name: 'rework-link',
    async run({ page, server, openApp }) {
      const { owner, receipt } = await createCompletePickup(server);
      await createReceipt(owner, { originalReceipt: { id: receipt.id }, total: 0 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByText('Taken in again as receipt 2').waitFor();
    },
  },
];
