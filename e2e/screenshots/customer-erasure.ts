import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

async function openErasureSheet({ page, server, openApp }) {
  const owner = await createOwner(server, { plan: 'premium' });
  const { customer } = await createReceipt(owner, { total: 6_000, paidAmount: 2_000 });
  await openApp(owner, `/customers/${customer.id}`);
  await page.getByRole('button', { name: 'Erase customer' }).click();
  await page.getByText('1 job has not been picked up.').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'erase-customer-confirmation', run: openErasureSheet },
  {
    name: 'erased-customer-page',
    async run(context) {
      await openErasureSheet(context);
      await context.page.getByRole('button', { name: 'Erase for good' }).click();
      await context.page.getByRole('dialog').waitFor({ state: 'detached' });
      await context.page.getByText('The personal details are gone.').waitFor();
    },
  },
  {
    name: 'erased-customer-receipt',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await openApp(owner, `/receipts/${(await createReceipt(owner)).id}`);
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Erase customer' }).click();
      await page.getByRole('button', { name: 'Erase for good' }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await page.getByRole('heading', { name: 'Erased customer' }).waitFor();
    },
  },
];
