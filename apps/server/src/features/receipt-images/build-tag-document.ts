import type { Business } from '@shoe-repair/contract/businesses';
import { createBusinessFormat } from '../../business-format.ts';
import { renderTemplate } from '../../html/render-template.ts';
import type { PrintedReceipt } from './build-receipt-document.ts';
import type { PrintedItem } from './build-receipt-lines.ts';
import { getPickupLabel } from './receipt-labels.ts';
import type { ImageDocument } from './render-png.ts';
import { renderQrCode } from './render-qr-code.ts';

/** Renders to 768 pixels, exactly twice the 384 dots of a 58 mm thermal printer. */
const TAG_WIDTH = 256;
const QR_CODE_SIZE = 99;

/** `item` is an element of `receipt.items`. */
export async function buildTagDocument(
  business: Business,
  receipt: PrintedReceipt,
  item: PrintedItem,
): Promise<ImageDocument> {
  const { number, items } = receipt;
  const html = renderTemplate('item-tag', business.language, {
    tagNumber: items.length === 1 ? number : `${number}-${items.indexOf(item) + 1}`,
    customerName: receipt.customer.name,
    itemLines: [item.description, ...item.services.map((service) => service.name)].filter(Boolean),
    pickupLabel: getPickupLabel(createBusinessFormat(business), receipt),
    qrCodeSvg: await renderQrCode(receipt.statusUrl, QR_CODE_SIZE),
  });
  return { html, language: business.language, width: TAG_WIDTH };
}
