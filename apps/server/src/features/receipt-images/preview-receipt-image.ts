import type { Business } from '@shoe-repair/contract/businesses';
import type { EndpointOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { previewReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { addDays, getCalendarDate } from '@shoe-repair/domain/calendar-date';
import { parsePhoneNumber } from '@shoe-repair/domain/phone-number';
import { buildStatusUrl } from '@shoe-repair/domain/status-link';
import sharp from 'sharp';
import type { MemberIoContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { runImageTask } from '../../run-image-task.ts';
import { buildReceiptDocument, type PrintedReceipt } from './build-receipt-document.ts';
import { renderPng } from './render-png.ts';

const SAMPLE_NUMBER = 1042;
const SAMPLE_TOTAL = 6_000;
const SAMPLE_DEPOSIT = 2_000;

export async function previewReceiptImage(
  context: MemberIoContext,
  input: ParsedInput<typeof previewReceiptImageEndpoint>,
): Promise<EndpointOutput<typeof previewReceiptImageEndpoint>> {
  // A phone that is still being typed is shown as it is.
  const parsedPhone = parsePhoneNumber(input.phone ?? '', context.business.countryCode);
  const phone = parsedPhone.isValid ? parsedPhone.phone : input.phone;
  const business = { ...context.business, ...input, phone };
  const document = await buildReceiptDocument(business, buildSampleReceipt(context, business));
  const png = await runImageTask(() => renderPng(document));
  const { width, height } = await sharp(png).metadata();
  return { dataUrl: `data:image/png;base64,${png.toString('base64')}`, width, height };
}

function buildSampleReceipt(
  { currentTime, publicUrl }: MemberIoContext,
  business: Business,
): PrintedReceipt {
  const i18n = createI18n(business.language);
  const orderDate = getCalendarDate(currentTime, business.timeZone);
  const service = { serviceId: 'sample', name: i18n._('Half-sole'), price: SAMPLE_TOTAL };
  return {
    number: SAMPLE_NUMBER,
    status: 'open',
    statusUrl: buildStatusUrl(publicUrl, 'sample'),
    customer: { name: i18n._('Sample customer'), phone: null },
    orderDate,
    pickupDate: addDays(orderDate, business.turnaroundDays),
    handedOverAt: null,
    notes: null,
    items: [
      { status: 'open', description: null, services: [service], price: SAMPLE_TOTAL, photos: [] },
    ],
    payments: [{ kind: 'payment', method: 'cash', amount: SAMPLE_DEPOSIT, voidedAt: null }],
    total: SAMPLE_TOTAL,
    balance: SAMPLE_TOTAL - SAMPLE_DEPOSIT,
  };
}
