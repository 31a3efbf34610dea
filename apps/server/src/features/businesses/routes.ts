import { createBusinessEndpoint, listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import { createUserRoute } from '../../http/route.ts';
import { createBusiness } from './create-business.ts';
import { listRegions } from './list-regions.ts';

export const businessRoutes = [
  createUserRoute(createBusinessEndpoint, createBusiness),
  createUserRoute(listRegionsEndpoint, (_context, { language }) => listRegions(language)),
];
