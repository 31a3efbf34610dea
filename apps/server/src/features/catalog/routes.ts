import {
  createServiceEndpoint,
  listServicesEndpoint,
  updateServiceEndpoint,
} from '@shoe-repair/contract/catalog';
import { createMemberRoute } from '../../http/route.ts';
import { createService } from './create-service.ts';
import { listServices } from './list-services.ts';
import { updateService } from './update-service.ts';

export const catalogRoutes = [
  createMemberRoute(listServicesEndpoint, listServices),
  createMemberRoute(createServiceEndpoint, createService),
  createMemberRoute(updateServiceEndpoint, updateService),
];
