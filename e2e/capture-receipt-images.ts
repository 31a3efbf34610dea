import fs from 'node:fs/promises';
import path from 'node:path';
import { getReceiptImage, getTagImage } from '../apps/server/test/support/sharing.ts';
import { createOwner } from '../apps/server/test/support/users.ts';
import { createAnnotatedReceipt } from './support/photo-annotations.ts';
import { test } from './support/test.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots/receipt-images');

const SAMPLES = [
  ['en', 'IE', 'EUR', 'Corner Cobbler', 'Aoife Byrne', '+353855550147'],
  ['tr', 'TR', 'TRY', 'Köşe Lostra', 'İlkay Işık', '+905325550147'],
  ['de', 'DE', 'EUR', 'Schuhmacherei am Eck', 'Jürgen Weiß', '+4917655500147'],
  ['fr', 'FR', 'EUR', 'Cordonnerie du Coin', 'Chloé Lefèvre', '+33655501478'],
  ['es', 'ES', 'EUR', 'Zapatería La Esquina', 'Íñigo Muñoz', '+34655501478'],
  ['ar', 'KW', 'KWD', 'إسكافي الزاوية', 'ليلى حداد', '+96555501478'],
  ['ru', 'RU', 'RUB', 'Мастерская на углу', 'Алёна Смирнова', '+79165550147'],
  ['ja', 'JP', 'JPY', '街角の靴修理店', '佐藤花子', '+819055550147'],
  ['ko', 'KR', 'KRW', '모퉁이 구둣방', '김민서', '+821055550147'],
  ['zh', 'CN', 'CNY', '街角修鞋店', '王小梅', '+8613855550147'],
];

for (const [language, countryCode, currency, name, customerName, phone] of SAMPLES) {
  test(`receipt image and tag in ${language}`, async ({ server }) => {
    const owner = await createOwner(server, { language, countryCode, currency, name });
    const receipt = await createAnnotatedReceipt(owner, {
      customer: { name: customerName, phone },
    });

    await writeImage(`receipt-${language}.png`, await getReceiptImage(owner, receipt.id));
    await writeImage(
      `tag-${language}.png`,
      await getTagImage(owner, receipt.id, receipt.items[0].id),
    );
  });
}

async function writeImage(fileName: string, content: Uint8Array) {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await fs.writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);
}
