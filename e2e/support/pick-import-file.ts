import type { Page } from '@playwright/test';

/** Presses "Choose a file" on the import screen and picks a file with `content`. */
export async function pickImportFile(
  page: Page,
  content: string | Uint8Array,
  { fileName = 'Customers 2026.csv', translate = (message: string) => message } = {},
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: translate('Choose a file') }).click();
  await (
    await fileChooser
  ).setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
