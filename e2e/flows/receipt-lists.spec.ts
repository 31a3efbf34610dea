import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { declarePhoto, uploadPhoto } from '../../apps/server/test/support/photos.ts';
import { changeStatus, createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test("another member's change appears when Home regains focus", async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await openApp(owner);
  await expect(page.getByRole('button', { name: 'Mark ready' })).toBeVisible();
  await page.getByRole('tab', { name: 'Services' }).click();

  await changeStatus(await createEmployee(owner), receipt.id, 'ready');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: 'Hand over' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Ready 1' })).toBeVisible();
});

test('a loaded receipt and Home stay readable offline', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const owner = await createOwner(server);
  await createReceipt(owner, { total: 10_000, paidAmount: 3_000 });
  await openApp(owner);
  await page.getByRole('button', { name: 'Elif Demir' }).click();
  await page.getByText('Payment of €30.00').waitFor();

  await network.setOnline(false);

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText('Payment of €30.00')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Elif Demir.*€70.00 owed/ })).toBeVisible();
});

test('All receipts loads the next page at the end of the list', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createReceipt(owner, { customer: { name: 'Jonas Weber', phone: null } });
  await Promise.all(Array.from({ length: 24 }, () => createReceipt(owner)));
  await openApp(owner, '/receipts');
  await page.getByRole('button', { name: /^25 Elif Demir/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(page.getByRole('button', { name: 'Jonas Weber' })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a list of 5,000 mounts at most 40 rows after scrolling', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  const data = Array.from({ length: 5_000 }, (_, index) => ({
    ...receipt,
    id: randomUUID(),
    number: 5_000 - index,
  }));
  await page.route('**/v1/receipts?*', (route) =>
    route.fulfill({ json: { data, nextCursor: null } }),
  );
  await openApp(owner, '/receipts');
  const firstRow = page.getByRole('button', { name: /^5000 Elif Demir/ });
  await firstRow.hover();

  await page.mouse.wheel(0, 200_000);

  await expect(firstRow).toBeHidden();
  const rowCount = await page.getByRole('button', { name: 'Elif Demir' }).count();
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThanOrEqual(40);
});

test('a list loads thumbnails only', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await uploadPhoto(owner, await declarePhoto(owner));
  const photoRequest = page.waitForRequest(/\/photos\//);

  await openApp(owner);

  expect((await photoRequest).url()).toContain('size=thumbnail');
});

test('rotating a small tablet keeps the search and the cash typed in the detail pane', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createReceipt(owner);
  await page.setViewportSize({ width: 960, height: 600 });
  await openApp(owner);
  await page.getByRole('searchbox').fill('elif');
  await page.getByRole('button', { name: 'Add payment' }).click();
  await page.getByRole('textbox', { name: 'Cash given' }).fill('45');

  await page.setViewportSize({ width: 600, height: 960 });

  await expect(page.getByRole('button', { name: 'More actions' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Cash given' })).toHaveValue('45');
  await expect(page.getByRole('searchbox')).toHaveValue('elif');
});
