import { expect } from '@playwright/test';
import { createOwnerWithPrices, toggleService, typeNewCustomer } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('acceptance check 11: offline, the banner shows and Save is disabled', async ({
  page,
  server,
  openApp,
  network,
}) => {
  await openApp(await createOwnerWithPrices(server), '/receipts/new');
  await typeNewCustomer(page, 'Amira Haddad');
  await toggleService(page, 'Dyeing');

  await network.setOnline(false);

  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Save and next pair' })).toBeDisabled();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Amira Haddad');
});
