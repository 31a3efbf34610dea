import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';
import { buildAnnotateInput } from '../../support/photo-annotations.ts';
import { declarePhoto } from '../../support/photos.ts';

export default [
  {
    endpoint: annotatePhotoEndpoint,
    role: 'member',
    createInput: async (owner) => buildAnnotateInput(await declarePhoto(owner)),
  },
];
