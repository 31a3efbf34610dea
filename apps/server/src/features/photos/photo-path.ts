import { idSchema } from '@shoe-repair/contract/field-schemas';
import type { PhotoSize } from '@shoe-repair/contract/photos';
import { z } from 'zod';

export interface PhotoKey {
  receiptId: string;
  photoId: string;
}

export const BUSINESSES_DIRECTORY = 'businesses';

const FILE_SUFFIX_BY_SIZE: Record<PhotoSize, string> = {
  full: '.jpg',
  thumbnail: '.thumbnail.jpg',
};

const pathIdsSchema = z.object({ businessId: idSchema, photoId: idSchema });

export function getBusinessDirectory(businessId: string): string {
  return `${BUSINESSES_DIRECTORY}/${businessId}`;
}

export function getReceiptDirectory(businessId: string, receiptId: string): string {
  return `${getBusinessDirectory(businessId)}/receipts/${receiptId}`;
}

export function getPhotoPath(
  businessId: string,
  { receiptId, photoId }: PhotoKey,
  size: PhotoSize,
): string {
  return `${getReceiptDirectory(businessId, receiptId)}/${photoId}${FILE_SUFFIX_BY_SIZE[size]}`;
}

/** Returns `undefined` unless `storagePath` has ids where `getPhotoPath` puts them. */
export function parsePhotoPath(storagePath: string) {
  const [, businessId, , , photoId] = storagePath.split(/[/.]/);
  return pathIdsSchema.safeParse({ businessId, photoId }).data;
}
