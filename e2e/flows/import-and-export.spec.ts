import fs from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createCustomer } from '../../apps/server/test/support/customers.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pickImportFile } from '../support/pick-import-file.ts';
import { test } from '../support/test.ts';

test('an imported customer appears in the directory', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server, { plan: 'premium' }), '/customers');

  await page.getByRole('button', { name: 'Import customers' }).click();
  await pickImportFile(page, 'Vorname;Name;Handy\nJörg;Müller;085 555 0147');
  await page.getByRole('button', { name: 'Import 1 customer' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /Jörg Müller/ })).toBeVisible();
});

test('an exported customer file has nothing new to import', async ({ page, server, openApp }) => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createCustomer(owner, { name: 'Öztürk, Ece', phone: '+905325550147' });
  await openApp(owner, '/business');

  await page.getByRole('button', { name: /Export records/ }).click();
  await page.getByRole('button', { name: 'Export: Customers' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /\.xlsx$/ }).click();
  const content = await fs.readFile(await (await download).path());
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Import customers/ }).click();
  await pickImportFile(page, content, { fileName: 'customers.xlsx' });

  await expect(page.getByRole('radio', { name: /Known.*1/ })).toBeChecked();
});
