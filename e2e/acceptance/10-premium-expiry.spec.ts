import { expect } from '@playwright/test';
import { buildItemInput, createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner, setPremiumUntil } from '../../apps/server/test/support/users.ts';
import { pressButton } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('acceptance check 10: after Premium expires, all receipts remain and Step receipt opens the Paywall', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createReceipt(owner, { customer: { name: 'Elif Demir', phone: null } });
  await createReceipt(owner, {
    customer: { name: 'Amira Haddad', phone: null },
    items: [buildItemInput(owner), buildItemInput(owner)],
  });
  await setPremiumUntil(owner, '2020-01-01T00:00:00Z');

  await openApp(owner);

  await expect(page.getByText('Elif Demir')).toBeVisible();
  await expect(page.getByText('Amira Haddad')).toBeVisible();
  await expect(page.getByText('2 items')).toBeVisible();

  await pressButton(page, 'New receipt');
  await pressButton(page, 'Step receipt');

  await expect(page.getByRole('heading', { name: 'Run the whole shop' })).toBeVisible();
});
