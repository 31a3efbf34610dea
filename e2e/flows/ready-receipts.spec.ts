import { expect } from '@playwright/test';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import {
  createReadyReceipt,
  createThreeItemReceipt,
} from '../../apps/server/test/support/pickup.ts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pressButton } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('a rack location set in the ready preview shows on the row and at handover', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createReceipt(owner);
  await openApp(owner);

  await pressButton(page, 'Mark ready: receipt 1');
  await pressButton(page, 'Rack location Add');
  await page.getByRole('textbox', { name: 'Rack location' }).fill('B4');
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, 'Close');

  await expect(page.getByText('Ready · B4')).toBeVisible();
  await pressButton(page, 'Hand over: receipt 1');
  await expect(page.getByRole('dialog')).toContainText('Rack B4');
});

test('opens a reminder from the Ready list in 1 tap', async ({
  page,
  server,
  openApp,
  getTapCount,
}) => {
  const owner = await createOwner(server, { timeZone: 'UTC' });
  server.clock.setTime(addDaysToTime(new Date(), -20));
  await createReadyReceipt(owner);
  server.clock.reset();
  await openApp(owner);
  await page.getByRole('radio', { name: 'Ready' }).click();
  await page.getByText('Waiting 20 days').waitFor();
  const initialTapCount = await getTapCount();

  await pressButton(page, 'Remind: receipt 1');

  await expect(page.getByRole('dialog', { name: 'System share sheet' })).toContainText('reminder');
  expect((await getTapCount()) - initialTapCount).toBe(1);
  await pressButton(page, 'Choose an app');
  await expect(page.getByText('Message opened today')).toBeVisible();
});

test('a customer picks up and pays one of three items, and later the rest', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createThreeItemReceipt(owner);
  await openApp(owner, `/receipts/${receipt.id}`);

  await pressButton(page, 'Mark ready: item 1');
  await expect(page.getByRole('heading', { name: '1 of 3 ready' })).toBeVisible();
  await pressButton(page, 'Hand over: item 1');
  await page.getByRole('textbox', { name: 'Cash given' }).fill('30');
  await pressButton(page, 'Take €30.00 and hand over');
  await pressButton(page, 'Yes, hand over');
  await expect(page.getByRole('heading', { name: '1 of 3 handed over' })).toBeVisible();
  await pressButton(page, 'Hand over');
  await pressButton(page, 'Take €60.00 and hand over');

  await expect(page.getByText('Paid in full')).toBeVisible();
  await expect(page.getByText('Handed over on')).toBeVisible();
});
