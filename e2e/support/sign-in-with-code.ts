import type { Page } from '@playwright/test';

/** Starts on the sign-in screen, and enters the code that the server mails to `email`. */
export async function signInWithCode(
  page: Page,
  server,
  email: string,
  translate = (message: string) => message,
) {
  await page.getByLabel(translate('Email')).fill(email);
  await page.getByRole('button', { name: translate('Send me a code') }).click();
  const codeField = page.getByRole('textbox', { name: translate('Code') });
  await codeField.waitFor();
  await codeField.fill(server.mailer.getLatestCode(email));
}
