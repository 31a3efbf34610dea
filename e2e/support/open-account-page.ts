import type { Page } from '@playwright/test';

/** Opens the web account page with the session of `client`. */
export async function openAccountPage(page: Page, { server, token }) {
  await page.context().addCookies([{ name: 'session', value: token, url: server.url }]);
  await page.goto(`${server.url}/account`);
}
