import type { Page } from '@playwright/test';
import { updateService } from '../../apps/server/test/support/services.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';

/** In the order of the built-in services. Half-sole costs 60 and Heel replacement 40. */
const LIST_PRICES = [2_500, 3_500, 1_300, 6_000, 8_500, 4_000];

export async function createOwnerWithPrices(server, businessOverrides = {}) {
  const owner = await createOwner(server, businessOverrides);
  for (const [index, listPrice] of LIST_PRICES.entries()) {
    await updateService(owner, owner.services[index], { listPrice });
  }
  return owner;
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function toggleService(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).click();
}

/** Uses only the keyboard, so it relies on the form moving the focus. */
export async function typeNewCustomer(page: Page, name = 'Amira Haddad', phone = '085 555 0188') {
  await page.getByLabel("Customer's name or phone").and(page.locator(':focus')).waitFor();
  await page.keyboard.type(`${name}\n`);
  await page.getByLabel('Phone', { exact: true }).and(page.locator(':focus')).waitFor();
  await page.keyboard.type(phone);
}
