import { expect } from '@playwright/test';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createTranslator } from '../support/create-translator.ts';
import { signInWithCode } from '../support/sign-in-with-code.ts';
import { test } from '../support/test.ts';

const translateToArabic = createTranslator('ar');

async function getHorizontalCenter(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('acceptance check 12: setting the language to Arabic mirrors the layout', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  const englishHomeCenter = await getHorizontalCenter(page.getByRole('tab', { name: 'Home' }));
  await openApp(null);

  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await signInWithCode(page, server, owner.email, translateToArabic);

  const arabicHomeName = translateToArabic('Home', { context: 'tab' });
  const arabicHomeCenter = await getHorizontalCenter(
    page.getByRole('tab', { name: arabicHomeName }),
  );
  // The viewport is 390 points wide.
  expect({ englishHomeCenter, arabicHomeCenter }).toEqual({
    englishHomeCenter: 39,
    arabicHomeCenter: 351,
  });
});
