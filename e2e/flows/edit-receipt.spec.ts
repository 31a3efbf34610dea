import { expect } from '@playwright/test';
import {
  cancelReceipt,
  createReceipt,
  editReceipt,
  getReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pressButton } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('cutting a paid total from 100 to 80 records a refund of 20', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { id } = await createReceipt(owner, { total: 10_000, paidAmount: 10_000 });
  await openApp(owner, `/receipts/${id}/edit`);

  await page.getByLabel('Price', { exact: true }).fill('80');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Refund and save');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await getReceipt(owner, id)).toMatchObject({
    total: 8_000,
    balance: 0,
    payments: [{ kind: 'payment' }, { kind: 'refund', amount: 2_000, method: 'cash' }],
  });
});

test('an edit older than a cancellation is rejected and keeps the typed input', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await openApp(owner, `/receipts/${receipt.id}/edit`);
  await page.getByLabel('Notes').fill('Scuffed toe');
  await cancelReceipt(owner, receipt);

  await pressButton(page, 'Save changes');

  await expect(page.getByText('This receipt was cancelled')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Scuffed toe');
  expect(await getReceipt(owner, receipt.id)).toMatchObject({ status: 'cancelled', notes: null });
});

test("saving a stale edit again keeps both devices' changes", async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 10_000 });
  await openApp(owner, `/receipts/${receipt.id}/edit`);
  await page.getByLabel('Notes').fill('Scuffed toe');
  await editReceipt(owner, receipt, { total: 9_000 });
  await pressButton(page, 'Save changes');
  await page.getByText('This receipt changed in the meantime.').waitFor();

  await pressButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await getReceipt(owner, receipt.id)).toMatchObject({ total: 9_000, notes: 'Scuffed toe' });
});
