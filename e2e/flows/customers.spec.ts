import { expect } from '@playwright/test';
import {
  createCustomerEndpoint,
  listCustomersEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { createCustomer, updateCustomer } from '../../apps/server/test/support/customers.ts';
import { listAllRows } from '../../apps/server/test/support/list-all-rows.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('saving again after a lost response adds one customer', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  await openApp(owner, '/customers');
  await page.getByText('No customers yet').waitFor();
  await page.getByRole('button', { name: 'Add customer' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jonas Weber');
  await page.getByRole('checkbox', { name: 'No phone' }).click();
  await network.dropResponse(createCustomerEndpoint);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('The server cannot be reached').waitFor();
  await network.restore();

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Jonas Weber' })).toBeVisible();
  expect(await listAllRows(owner, listCustomersEndpoint)).toHaveLength(1);
});

test('edits of different fields on two devices are both kept', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  const customer = await createCustomer(owner, { name: 'Elif Demir' });
  await openApp(owner, `/customers/${customer.id}`);
  await page.getByRole('button', { name: 'Edit customer' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Prefers leather soles.');
  await updateCustomer(owner, customer, { name: 'Elif Kaya' });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Save again to replace them').waitFor();

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Elif Kaya' })).toBeVisible();
  await expect(page.getByText('Prefers leather soles.')).toBeVisible();
});
