import {
  annotatePhotoEndpoint,
  declarePhotosEndpoint,
  getPhotoEndpoint,
  removePhotoEndpoint,
  uploadPhotoEndpoint,
} from '@shoe-repair/contract/photos';
import { createMemberIoRoute, createMemberRoute } from '../../http/route.ts';
import { annotatePhoto } from './annotate-photo.ts';
import { declarePhotos } from './declare-photos.ts';
import { getPhoto } from './get-photo.ts';
import { removePhoto } from './remove-photo.ts';
import { uploadPhoto } from './upload-photo.ts';

export const photoRoutes = [
  createMemberRoute(declarePhotosEndpoint, declarePhotos),
  createMemberIoRoute(uploadPhotoEndpoint, uploadPhoto),
  createMemberIoRoute(getPhotoEndpoint, getPhoto),
  createMemberRoute(removePhotoEndpoint, removePhoto),
  createMemberRoute(annotatePhotoEndpoint, annotatePhoto),
];
