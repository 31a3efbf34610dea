import { getReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import {
  addPayment,
  buildItemInput,
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
  handOverReceipt,
  voidPayments,
} from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import { findDemoReceipt } from '../support/find-demo-receipt.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'receipt',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      const owner = await createDemoOwner(server);
      const receipt = await findDemoReceipt(owner, 'open');
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('heading', { name: translate('History') }).waitFor();
    },
  },
  {
    name: 'receipt-long-values',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      const receipt = await createReceipt(owner, {
        customer: {
          name: 'Maximiliane Wolfeschlegelsteinhausenbergerdorff von und zu Hohenzollern-Hechinge',
          phone: '+447400555014',
        },
        items: [
          buildItemInput(owner, { description: 'Riding boots', servicePrice: 98_765_432_100 }),
          buildItemInput(owner, { description: 'Leather belt', price: 8_500 }),
        ],
        notes: 'Scuff on the left toe at drop-off.',
      });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByText('History').waitFor();
    },
  },
  {
    name: 'receipt-handed-over',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await voidPayments(owner, receipt.id, [receipt.payments[0].id]);
      await addPayment(owner, receipt.id, { amount: 10_000, method: 'card' });
      await handOverReceipt(owner, receipt.id);
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByText('Voided: Wrong amount').waitFor();
    },
  },
  {
    name: 'receipt-cancelled',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await cancelReceipt(owner, receipt, { refund: buildPaymentInput(3_000) });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByText('Refund of €30.00').waitFor();
    },
  },
  {
    name: 'receipt-loading',
    async run({ page, server, openApp, network }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner);
      await network.suspend(listReceiptsEndpoint);
      await network.suspend(getReceiptEndpoint);
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'receipt-error',
    async run({ page, server, openApp, network }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner);
      await network.abort(getReceiptEndpoint);
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'receipt-offline',
    async run({ page, server, openApp, network }) {
      const owner = await createOwner(server);
      await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(owner);
      await page.getByRole('button', { name: 'Elif Demir' }).waitFor();
      await network.setOnline(false);
      await page.getByRole('button', { name: 'Elif Demir' }).click();
      await page.getByText('Still owed').waitFor();
    },
  },
  {
    name: 'receipt-menu-no-permission',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner);
      await openApp(await createEmployee(owner), `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Cancel receipt' }).waitFor();
    },
  },
  {
    name: 'receipt-cancel',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Cancel receipt' }).click();
      await page.getByText('Keep deposit').waitFor();
    },
  },
  {
    name: 'receipt-correct-customer',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner);
      await openApp(owner, `/receipts/${receipt.id}/customer`);
      await page.getByRole('textbox', { name: 'Phone' }).fill('085 555');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('This phone number is too short.').waitFor();
    },
  },
  {
    name: 'receipt-move-to-customer',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await createReceipt(owner, { customer: { name: 'Jonas Weber', phone: '+353855550199' } });
      const receipt = await createReceipt(owner);
      await openApp(owner, `/receipts/${receipt.id}/customer`);
      await page.getByRole('textbox', { name: 'Phone' }).fill('085 555 0199');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByRole('button', { name: 'Move receipt' }).waitFor();
    },
  },
];
