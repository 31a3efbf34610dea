import { ApiError, apiErrorBodySchema } from '@shoe-repair/contract/api-error';
import { declarePhotosEndpoint, uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import { matchIds, type PendingPhoto, type PendingPhotoList } from './pending-photo-list';
import type { PhotoQueueOptions } from './photo-queue-options';

export type AttachedPhoto = PendingPhoto & { receiptId: string };

/** Makes one attempt. Photos that were picked together are declared in one request. */
export async function uploadPendingPhoto(
  { api, dependencies, onDeclared }: PhotoQueueOptions,
  photoList: PendingPhotoList,
  { id: photoId, receiptId, declaration }: AttachedPhoto,
): Promise<void> {
  if (declaration) {
    const photoIds = photoList
      .getPhotos()
      .filter((photo) => photo.declaration?.eventId === declaration.eventId)
      .map((photo) => photo.id);
    onDeclared(
      await api.callEndpoint(declarePhotosEndpoint, { ...declaration, receiptId, photoIds }),
    );
    photoList.updatePhotos(matchIds(...photoIds), { declaration: null });
  }

  const response = await dependencies.photoStore.uploadPhoto(
    photoId,
    api.buildRequest(uploadPhotoEndpoint, { receiptId, photoId }),
    (progress) => photoList.updatePhotos(matchIds(photoId), { progress }),
  );
  if (response.status !== 200) {
    const { code, message } = apiErrorBodySchema.parse(JSON.parse(response.body));
    throw new ApiError(code, message);
  }
  // A captive portal also responds with 200, and success deletes the only copy of the photo.
  uploadPhotoEndpoint.output.parse(JSON.parse(response.body));
}
