import {
  buildPaymentInput,
  createReceipt,
  editReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import { findDemoReceipt } from '../support/find-demo-receipt.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'handover',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      const owner = await createDemoOwner(server);
      const receipt = await findDemoReceipt(owner, 'open');
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: translate('Hand over'), exact: true }).click();
      await page.getByRole('textbox', { name: translate('Cash given') }).fill('100');
    },
  },
  {
    name: 'handover-paid',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 10_000 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Hand over' }).click();
      await page.getByText('Nothing is left to pay.').waitFor();
    },
  },
  {
    name: 'handover-unpaid-confirmation',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Hand over' }).click();
      await page.getByRole('button', { name: 'Hand over unpaid' }).click();
      await page.getByText('Hand over with €70.00 unpaid?').waitFor();
    },
  },
  {
    name: 'add-payment',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Add payment' }).click();
      await page.getByRole('textbox', { name: 'Cash given' }).fill('50');
      await page.getByText('Left to pay').waitFor();
    },
  },
  {
    name: 'add-payment-overpayment',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Add payment' }).click();
      await page.getByRole('radio', { name: 'Card' }).click();
      await page.getByRole('textbox', { name: 'Amount' }).fill('700');
      await page.getByRole('button', { name: 'Take payment' }).click();
      await page.getByText('Only €70.00 is still owed.').waitFor();
    },
  },
  {
    name: 'void-payment-with-refund',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 10_000 });
      await editReceipt(owner, receipt, { total: 8_000, refund: buildPaymentInput(2_000) });
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Void payment of €100.00' }).click();
      await page.getByText('Void together with').waitFor();
    },
  },
  {
    name: 'void-payment-no-permission',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner, { paidAmount: 3_000 });
      await openApp(await createEmployee(owner), `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: 'Void payment of €30.00' }).click();
      await page.getByText('You can void only your own payments').waitFor();
    },
  },
];
