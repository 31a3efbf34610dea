import { expect } from '@playwright/test';
import { generateEmail } from '../../apps/server/test/support/users.ts';
import { signInWithCode } from '../support/sign-in-with-code.ts';
import { test } from '../support/test.ts';

test.use({ timezoneId: 'America/New_York' });

test('acceptance check 1: a new business has an empty Home and the 6 built-in services', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(null);
  await signInWithCode(page, server, generateEmail());

  await page.getByRole('button', { name: 'Create a business' }).click();
  await page.getByLabel('Business name').fill('Sole Mates');
  await page.getByLabel('Your name').fill('Ece');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('searchbox').fill('US Dollar');
  await page
    .getByRole('radio', { name: /^US Dollar/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByText('No receipts yet — create your first')).toBeVisible();
  await page.getByRole('tab', { name: 'Services' }).click();
  await expect(page.getByRole('button', { name: 'Set price' })).toHaveText([
    /^Steam cleaning/,
    /^Dyeing/,
    /^Stitching/,
    /^Half-sole/,
    /^Sole replacement/,
    /^Heel replacement/,
  ]);
});
