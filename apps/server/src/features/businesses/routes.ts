import {
  createBusinessEndpoint,
  listRegionsEndpoint,
  updateBusinessEndpoint,
} from '@shoe-repair/contract/businesses';
import { createMemberRoute, createUserRoute } from '../../http/route.ts';
import { createBusiness } from './create-business.ts';
import { listRegions } from './list-regions.ts';
import { updateBusiness } from './update-business.ts';

export const businessRoutes = [
  createUserRoute(createBusinessEndpoint, createBusiness),
  createMemberRoute(updateBusinessEndpoint, updateBusiness),
  createUserRoute(listRegionsEndpoint, (_context, { language }) => listRegions(language)),
];
