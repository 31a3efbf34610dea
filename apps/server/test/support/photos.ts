import { randomUUID } from 'node:crypto';
import { uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import sharp from 'sharp';
import { createReceipt } from './receipts.ts';

export function createImage({ width = 640, height = 480 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#b5651d' } });
}

/** Creates a receipt that declares one photo, and returns `{ receiptId, photoId }`. */
export async function declarePhoto(member, receiptOverrides = {}) {
  const photoId = randomUUID();
  const receipt = await createReceipt(member, { photoIds: [photoId], ...receiptOverrides });
  return { receiptId: receipt.id, photoId };
}

export async function uploadPhoto(member, photoKey, content) {
  return member.callEndpoint(uploadPhotoEndpoint, {
    ...photoKey,
    content: content ?? (await createImage().jpeg().toBuffer()),
  });
}
