import { expect } from '@playwright/test';
import { requestDeletion } from '../../apps/server/test/support/account-deletion.ts';
import { runCleanupAt } from '../../apps/server/test/support/cleanup.ts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

const ERASURE_TIME = '2027-01-16T10:00Z';

test.beforeEach(({ server }) => server.clock.setTime('2027-01-09T10:00Z'));

test('an owner requests deletion in My business', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await openApp(owner, '/business');
  await page.getByRole('button', { name: 'Delete business and account' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  const sheet = page.getByRole('dialog', { name: 'Check your email' });
  await sheet.waitFor();

  await sheet.getByRole('textbox').fill(server.mailer.getLatestCode(owner.email));
  await sheet.getByRole('button', { name: 'Delete business and account' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(/This business will be deleted on .*16 January/)).toBeVisible();
});

test('the app signs out once the account is erased', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await openApp(owner);

  await runCleanupAt(server, ERASURE_TIME);
  await page.reload();

  await expect(page).toHaveURL('/sign-in');
});

test('a receipt shows an erased user as "Former employee"', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  const receipt = await createReceipt(employee, { paidAmount: 3_000 });
  await requestDeletion(employee);
  await runCleanupAt(server, ERASURE_TIME);

  await openApp(owner, `/receipts/${receipt.id}`);

  await expect(page.getByText('Former employee').first()).toBeVisible();
});
