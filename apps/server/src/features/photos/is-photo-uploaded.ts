import { ApiError } from '@shoe-repair/contract/api-error';
import type { MemberIoContext } from '../../http/context.ts';
import type { PhotoKey } from './photo-path.ts';

/** Throws `notFound` unless the receipt declares the photo. */
export async function isPhotoUploaded(
  context: MemberIoContext,
  { receiptId, photoId }: PhotoKey,
): Promise<boolean> {
  const photo = await context.runTenantTransaction(({ transaction }) =>
    transaction
      .selectFrom('photos')
      .select('isUploaded')
      .where('id', '=', photoId)
      .where('receiptId', '=', receiptId)
      .executeTakeFirst(),
  );
  if (!photo) {
    throw new ApiError('notFound', `photo ${photoId} is not declared on receipt ${receiptId}`);
  }
  return photo.isUploaded;
}
