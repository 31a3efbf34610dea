import { expect } from '@playwright/test';
import { updateService } from '../../apps/server/test/support/services.ts';
import { createOwner, loadMembership, signIn } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('a service is added, archived and restored', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server), '/services');
  const serviceRow = page.getByRole('button', { name: 'Zipper repair €18.50' });

  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByLabel('Service name').fill('Zipper repair');
  await page.getByLabel('List price').fill('18,50');
  await page.getByRole('button', { name: 'Save' }).click();
  await serviceRow.click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('button', { name: 'Restore Zipper repair' }).click();

  await expect(serviceRow).toBeVisible();
});

test('list prices keep their major units when the currency changes', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server, { currency: 'EUR' });
  await updateService(owner, owner.services[0], { listPrice: 6_000 });
  await openApp(owner, '/services');
  await page.getByText('€60.00').waitFor();

  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('button', { name: 'Edit business details' }).click();
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('searchbox').fill('Yen');
  await page.getByRole('radio', { name: 'Japanese Yen' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Services' }).click();

  await expect(page.getByText(/¥60$/)).toBeVisible();
});

test('the receipt footer is saved', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await openApp(owner, '/business');

  await page.getByRole('button', { name: 'Receipt footer' }).click();
  await page.getByLabel('Text at the bottom of every receipt').fill('Open Saturdays\nThank you');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'My business' })).toBeVisible();
  expect((await loadMembership(owner)).business.receiptFooter).toBe('Open Saturdays\nThank you');
});

test('signing out other devices ends their sessions', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const otherClient = await signIn(server, owner.email);
  await openApp(owner, '/business');

  await page.getByRole('button', { name: 'Sign out other devices' }).click();
  await page.getByRole('button', { name: 'Sign them out' }).click();

  await expect(page.getByText('Your other devices are signed out.')).toBeVisible();
  await expect(loadMembership(otherClient)).rejects.toMatchObject({ code: 'unauthenticated' });
});
