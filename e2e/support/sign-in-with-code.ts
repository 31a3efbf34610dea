import type { Page } from '@playwright/test';

/** Starts on the sign-in screen, and enters the code that the server mails to `email`. */
export async function signInWithCode(page: Page, server, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.mailer.getLatestCode(email));
}
