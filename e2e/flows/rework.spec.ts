import { expect } from '@playwright/test';
import {
  createReceipt,
  getReceipt,
  handOverReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createOwnerWithPrices, pressButton } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('takes a pair in again free of charge, and links both receipts', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwnerWithPrices(server);
  const { id } = await createReceipt(owner, { total: 2_500, paidAmount: 2_500 });
  await handOverReceipt(owner, id);
  await openApp(owner, `/receipts/${id}`);

  await pressButton(page, 'Take in again');
  await page.getByRole('switch', { name: 'Free of charge' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('img', { name: 'Receipt 2' }).waitFor();
  await pressButton(page, 'Close');
  await pressButton(page, 'Taken in again as receipt 2');

  await expect(page.getByRole('button', { name: 'Rework of receipt 1' })).toBeVisible();
  const { reworkReceipts } = await getReceipt(owner, id);
  expect((await getReceipt(owner, reworkReceipts[0].id)).total).toBe(0);
});
