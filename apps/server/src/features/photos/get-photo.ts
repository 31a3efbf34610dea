import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import type { MemberIoContext } from '../../http/context.ts';
import { isPhotoUploaded } from './is-photo-uploaded.ts';
import { getPhotoPath } from './photo-path.ts';

export async function getPhoto(
  context: MemberIoContext,
  input: ParsedInput<typeof getPhotoEndpoint>,
): Promise<Uint8Array> {
  if (!(await isPhotoUploaded(context, input))) {
    throw new ApiError('notFound', `photo ${input.photoId} has not been uploaded`);
  }
  return context.photoStorage.readFile(getPhotoPath(context.business.id, input, input.size));
}
