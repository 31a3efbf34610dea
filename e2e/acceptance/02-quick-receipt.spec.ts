import { expect } from '@playwright/test';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import {
  createOwnerWithPrices,
  pressButton,
  toggleService,
  typeNewCustomer,
} from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('acceptance check 2: services of 60 and 40 with 30 in cash give total 100, balance 70 and number 1', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwnerWithPrices(server, { plan: 'free' });
  await openApp(owner);
  await pressButton(page, 'New receipt');
  await typeNewCustomer(page);
  await toggleService(page, 'Half-sole €60');
  await toggleService(page, 'Heel replacement €40');
  await page.getByLabel('Paid now').fill('30');

  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Receipt 1' })).toBeVisible();
  await expect(page.getByText('€70.00 is left to pay.')).toBeVisible();
  const { data } = await owner.callEndpoint(listReceiptsEndpoint, {});
  expect(data).toMatchObject([{ number: 1, total: 10_000, balance: 7_000 }]);
});
