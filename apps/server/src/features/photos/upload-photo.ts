import type { EmptyOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import type { MemberIoContext } from '../../http/context.ts';
import { encodePhoto } from './encode-photo.ts';
import { isPhotoUploaded } from './is-photo-uploaded.ts';
import { getPhotoPath } from './photo-path.ts';

export async function uploadPhoto(
  context: MemberIoContext,
  input: ParsedInput<typeof uploadPhotoEndpoint>,
): Promise<EmptyOutput> {
  const { business, photoStorage } = context;
  // A photo records the condition at drop-off, so a later upload never replaces it.
  if (await isPhotoUploaded(context, input)) {
    return {};
  }
  const { full, thumbnail, width, height } = await encodePhoto(input.content);
  const fullPath = getPhotoPath(business.id, input, 'full');
  const thumbnailPath = getPhotoPath(business.id, input, 'thumbnail');
  await photoStorage.writeFile(fullPath, full);
  await photoStorage.writeFile(thumbnailPath, thumbnail);

  // The row changes last, so a photo that reads as uploaded always has its files.
  const { numUpdatedRows } = await context.runTenantTransaction(({ transaction }) =>
    transaction
      .updateTable('photos')
      .set({ width, height })
      .where('id', '=', input.photoId)
      .executeTakeFirstOrThrow(),
  );
  // The row is gone. If the whole business was erased, the cleanup job would not delete these files.
  if (numUpdatedRows === 0n) {
    await photoStorage.deletePath(fullPath);
    await photoStorage.deletePath(thumbnailPath);
  }
  return {};
}
