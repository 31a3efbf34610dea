import { getHealthEndpoint } from '@shoe-repair/contract/health';
import { sql } from 'kysely';
import { createPublicRoute } from '../../http/route.ts';

export const healthRoutes = [
  createPublicRoute(getHealthEndpoint, async ({ database }) => {
    await sql`select 1`.execute(database);
    return { status: 'ok' as const };
  }),
];
