import { expect } from '@playwright/test';
import { addDays, getCalendarDate } from '@shoe-repair/domain/calendar-date';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('acceptance check 8: an open receipt due yesterday is under Overdue, not Due today', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  const today = getCalendarDate(server.clock.getCurrentTime(), owner.business.timeZone);
  await createReceipt(owner, { orderDate: addDays(today, -4), pickupDate: addDays(today, -1) });
  await openApp(owner);

  await page.getByRole('radio', { name: 'Due today 0' }).click();
  await expect(page.getByText('Nothing is due today')).toBeVisible();

  await page.getByRole('radio', { name: 'Overdue 1' }).click();
  await expect(page.getByRole('button', { name: 'Elif Demir' })).toContainText('1 day late');
});
