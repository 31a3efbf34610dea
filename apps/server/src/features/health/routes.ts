import { getHealthEndpoint } from '@shoe-repair/contract/health';
import { createPublicRoute } from '../../http/route.ts';
import { getHealth } from './get-health.ts';

export const healthRoutes = [createPublicRoute(getHealthEndpoint, getHealth)];
