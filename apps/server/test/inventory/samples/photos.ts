import { randomUUID } from 'node:crypto';
import {
  declarePhotosEndpoint,
  getPhotoEndpoint,
  removePhotoEndpoint,
  uploadPhotoEndpoint,
} from '@shoe-repair/contract/photos';
import { createImage, declarePhoto, uploadPhoto } from '../../support/photos.ts';
import { createReceipt } from '../../support/receipts.ts';

async function createUploadedPhoto(owner) {
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(owner, photoKey);
  return photoKey;
}

export default [
  {
    endpoint: declarePhotosEndpoint,
    role: 'member',
    async createInput(owner) {
      const { id, items } = await createReceipt(owner);
      return {
        receiptId: id,
        eventId: randomUUID(),
        itemId: items[0].id,
        photoIds: [randomUUID()],
      };
    },
  },
  {
    endpoint: uploadPhotoEndpoint,
    role: 'member',
    createInput: async (owner) => ({
      ...(await declarePhoto(owner)),
      content: await createImage().jpeg().toBuffer(),
    }),
  },
  { endpoint: getPhotoEndpoint, role: 'member', createInput: createUploadedPhoto },
  {
    endpoint: removePhotoEndpoint,
    role: 'member',
    permission: 'editReceipts',
    createInput: createUploadedPhoto,
  },
];
