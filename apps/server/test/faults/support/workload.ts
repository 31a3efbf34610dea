import { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import { createReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import sharp from 'sharp';
import { declarePhoto, uploadPhoto } from '../../support/photos.ts';
import { buildReceiptInput, getReceipt } from '../../support/receipts.ts';

const DEPOSIT = { paidAmount: 3_000 };

/** What `summarizeReceipts` returns when each write of the workload has had exactly one effect. */
export const EXPECTED_RECEIPTS = [
  { number: 1, paymentAmounts: [3_000], photoWidths: [640] },
  { number: 2, paymentAmounts: [3_000], photoWidths: [640] },
  { number: 3, paymentAmounts: [3_000], photoWidths: [640] },
  { number: 4, paymentAmounts: [3_000], photoWidths: [] },
  { number: 5, paymentAmounts: [3_000], photoWidths: [] },
  { number: 6, paymentAmounts: [3_000], photoWidths: [] },
];

/**
 * Saves three receipts that each declare a photo. Returns a function that sends six concurrent
 * requests, the same ones on every call: the uploads of those photos, and three more receipts.
 */
export async function prepareWorkload(owner) {
  const photoKeys = await Array.fromAsync({ length: 3 }, () => declarePhoto(owner, DEPOSIT));
  const receiptInputs = Array.from({ length: 3 }, () => buildReceiptInput(owner, DEPOSIT));

  return (member) => [
    ...photoKeys.map((photoKey) => uploadPhoto(member, photoKey)),
    ...receiptInputs.map((input) => member.callEndpoint(createReceiptEndpoint, input)),
  ];
}

/** Reads every receipt through the API, lowest number first, and decodes each of its photos. */
export async function summarizeReceipts(member) {
  const { data } = await member.callEndpoint(listReceiptsEndpoint, {});
  return Array.fromAsync(data.toReversed(), async ({ id }) => {
    const { number, payments, items } = await getReceipt(member, id);
    return {
      number,
      paymentAmounts: payments.map((payment) => payment.amount),
      photoWidths: await Array.fromAsync(items[0].photos, (photo) =>
        getPhotoWidth(member, { receiptId: id, photoId: photo.id }),
      ),
    };
  });
}

async function getPhotoWidth(member, photoKey) {
  const content = await member.callEndpoint(getPhotoEndpoint, photoKey);
  const { info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  return info.width;
}
