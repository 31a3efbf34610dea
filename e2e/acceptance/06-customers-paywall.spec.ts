import { expect } from '@playwright/test';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('acceptance check 6: on the Free plan, Customers opens the Paywall', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server, { plan: 'free' }));

  await page.getByRole('tab', { name: 'Customers' }).click();

  await expect(page.getByRole('heading', { name: 'Run the whole shop' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible();
});

test('acceptance check 6: the Paywall tells an employee to ask the owner', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createEmployee(await createOwner(server, { plan: 'free' })));

  await page.getByRole('tab', { name: 'Customers' }).click();

  await expect(page.getByText('ask the owner')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeHidden();
});
