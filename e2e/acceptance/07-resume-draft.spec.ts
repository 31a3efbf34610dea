import { expect } from '@playwright/test';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pressButton, typeNewCustomer } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('acceptance check 7: a step receipt stopped at Services is listed in Drafts and resumes there', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { plan: 'premium' });
  await openApp(owner);
  await pressButton(page, 'New receipt');
  await pressButton(page, 'Step receipt');
  await page.getByRole('heading', { name: 'Who is it for?' }).waitFor();
  await typeNewCustomer(page, 'Amira Haddad');
  await pressButton(page, 'Next: pickup');
  await pressButton(page, 'Next: services');
  await page.getByRole('checkbox', { name: 'Dyeing' }).waitFor();
  await page.getByText('Draft saved').waitFor();

  await openApp(owner);
  await pressButton(page, 'Drafts');
  await page.getByRole('button', { name: /^Amira Haddad.*Stopped at: Services/ }).click();

  await expect(page.getByRole('heading', { name: 'What does it need?' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Amira Haddad' })).toBeVisible();
});
