import type { FastifyServerOptions } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { describeError } from '../describe-error.ts';

/**
 * Logs the route pattern instead of the URL, which can hold a search term or a link token, and
 * omits error properties such as PostgreSQL's `detail`, which quotes row values.
 *
 * Log an error with a message of your own: without one, pino copies `error.message` unfiltered.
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
        message: describeError(error),
        stack: error.stack?.replace(error.message, '') ?? '',
      }),
    },
  };
}
