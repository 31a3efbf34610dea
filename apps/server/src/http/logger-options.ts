import type { FastifyServerOptions } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';

/**
 * Logs the route pattern instead of the URL, which can hold a search term or a link token, and
 * omits error properties such as PostgreSQL's `detail`, which quotes row values.
 */
export function createLoggerOptions(
  stream: ServerDependencies['logStream'],
): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
