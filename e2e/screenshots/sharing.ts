import { randomUUID } from 'node:crypto';
import { getCustomerMessageEndpoint } from '@shoe-repair/contract/customer-messages';
import { getReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import {
  buildItemInput,
  changeStatus,
  createReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createSampleReceipt } from '../support/create-sample-receipt.ts';
import { getProjectLanguage } from '../support/get-project-language.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

async function openSamplePreview({ server, openApp }: ScenarioContext, receiptOverrides = {}) {
  const owner = await createOwner(server, { language: getProjectLanguage() });
  const receipt = await createSampleReceipt(owner, receiptOverrides);
  await openApp(owner, `/share?receiptIds=${receipt.id}`);
}

function waitForImage({ page, translate }: ScenarioContext) {
  const name = translate('Receipt {receiptNumber}', { values: { receiptNumber: 1 } });
  return page.getByRole('img', { name }).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'share-receipt',
    isMainScreen: true,
    async run(context) {
      await openSamplePreview(context);
      await waitForImage(context);
    },
  },
  {
    name: 'share-ready-long-receipt',
    async run(context) {
      const owner = await createOwner(context.server, { plan: 'premium' });
      const items = ['Brown derbies', 'Leather handbag', 'Belt'].map((description) =>
        buildItemInput(owner, { description, servicePrice: 2_500 }),
      );
      const receipt = await createReceipt(owner, { items });
      await changeStatus(owner, receipt.id, 'ready');
      await context.openApp(owner, `/share?receiptIds=${receipt.id}&kind=ready`);
      await context.page.getByRole('button', { name: 'Show all' }).waitFor();
    },
  },
  {
    name: 'share-batch-with-pending-photo',
    async run(context) {
      const owner = await createOwner(context.server);
      const first = await createSampleReceipt(owner);
      const second = await createReceipt(owner, { photoIds: [randomUUID()] });
      await context.openApp(owner, `/share?receiptIds=${first.id},${second.id}`);
      await waitForImage(context);
    },
  },
  {
    name: 'share-editing',
    async run(context) {
      await openSamplePreview(context);
      await waitForImage(context);
      await context.page.getByRole('button', { name: 'Edit message' }).click();
      await context.page.getByRole('textbox', { name: 'Message' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'share-without-phone',
    async run(context) {
      await openSamplePreview(context, { customer: { name: 'Tom Becker', phone: null } });
      await waitForImage(context);
    },
  },
  {
    name: 'share-image-error',
    async run(context) {
      await context.network.reject(getReceiptImageEndpoint, 'internalError');
      await openSamplePreview(context);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'share-loading',
    async run(context) {
      await context.network.suspend(getCustomerMessageEndpoint);
      await openSamplePreview(context);
      await context.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'share-error',
    async run(context) {
      await context.network.abort(getCustomerMessageEndpoint);
      await openSamplePreview(context);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'share-offline',
    async run(context) {
      await openSamplePreview(context);
      await waitForImage(context);
      await context.network.setOnline(false);
      await context.page.getByRole('alert').waitFor();
    },
  },
];
