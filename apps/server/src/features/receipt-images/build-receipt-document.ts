import type { Business } from '@shoe-repair/contract/businesses';
import type { Receipt } from '@shoe-repair/contract/receipt';
import { getPartialProgress } from '@shoe-repair/domain/item-status';
import { createBusinessFormat, type BusinessFormat } from '../../business-format.ts';
import { renderTemplate } from '../../html/render-template.ts';
import { buildAnnotatedPhoto } from './build-annotated-photo.ts';
import {
  buildItemLines,
  buildPaymentLines,
  type PrintedItem,
  type PrintedPayment,
} from './build-receipt-lines.ts';
import { getBalanceLabel, getPickupLabel, getStatusLabel } from './receipt-labels.ts';
import type { ImageDocument } from './render-png.ts';
import { renderQrCode } from './render-qr-code.ts';
import { isAnnotated, selectPrintedPhotos } from './select-printed-photos.ts';

const RECEIPT_WIDTH = 340;
const QR_CODE_SIZE = 77;

export interface PrintedReceipt extends Pick<
  Receipt,
  'number' | 'status' | 'orderDate' | 'pickupDate' | 'handedOverAt' | 'notes' | 'total' | 'balance'
> {
  customer: { name: string; phone: string | null };
  items: PrintedItem[];
  payments: PrintedPayment[];
  statusUrl: string;
}

/** The `src` of each photo in the document is that photo's id. */
export async function buildReceiptDocument(
  business: Business,
  receipt: PrintedReceipt,
): Promise<ImageDocument> {
  const format = createBusinessFormat(business);
  const { i18n } = format;
  const printsItemStatuses = getPartialProgress(receipt) !== null;
  const html = renderTemplate('receipt-image', business.language, {
    format,
    business,
    receipt,
    items: receipt.items.map((item) => ({
      description: item.description,
      status: item.status,
      statusLabel: printsItemStatuses ? getStatusLabel(format, item.status) : null,
      lines: buildItemLines(format, item),
      ...buildItemPhotos(format, item, receipt.items.length),
    })),
    paymentLines: buildPaymentLines(format, receipt.payments),
    qrCodeSvg: await renderQrCode(receipt.statusUrl, QR_CODE_SIZE),
    labels: {
      status: getStatusLabel(format, receipt.status),
      pickup: getPickupLabel(format, receipt),
      total: i18n._('Total'),
      annotations: i18n._('Condition at drop-off'),
      balance: getBalanceLabel(format, receipt),
      caption: i18n._('Repair ticket of {orderDate}', {
        orderDate: format.formatDate(receipt.orderDate, 'dayMonthYear'),
      }),
    },
  });
  return { html, language: business.language, width: RECEIPT_WIDTH };
}

function buildItemPhotos(format: BusinessFormat, item: PrintedItem, itemCount: number) {
  const { photos, omittedPhotoCount } = selectPrintedPhotos(item.photos, itemCount);
  return {
    annotatedPhotos: photos.filter(isAnnotated).map((photo) => buildAnnotatedPhoto(format, photo)),
    photos: photos.filter((photo) => !isAnnotated(photo)),
    omittedPhotoCount,
  };
}
