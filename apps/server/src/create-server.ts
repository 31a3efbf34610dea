import helmet from '@fastify/helmet';
import { MAX_JSON_BODY_BYTES } from '@shoe-repair/domain/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies.ts';
import { registerBillingWebhook } from './features/billing/register-billing-webhook.ts';
import { createServerContext } from './http/context.ts';
import { drainConnections } from './http/drain-connections.ts';
import { handleError, handleUnknownRoute } from './http/handle-error.ts';
import { createLoggerOptions } from './http/logger-options.ts';
import { registerPageRoutes } from './http/register-page-routes.ts';
import { registerRoutes } from './http/register-routes.ts';
import { PAGE_ROUTES } from './page-routes.ts';
import { ROUTES } from './routes.ts';

/** The time to receive a whole request. The app abandons an upload no later than this. */
const REQUEST_TIMEOUT_MILLISECONDS = 120_000;

/** Closing the returned server waits for the requests in flight, then ends `dependencies.pool`. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
    logger: createLoggerOptions(dependencies.logStream),
    requestTimeout: REQUEST_TIMEOUT_MILLISECONDS,
    // Serve a request that arrives during shutdown: Fastify's 503 body is not an `ApiError`.
    return503OnClosing: false,
    trustProxy: dependencies.trustedProxies,
  });
  const context = createServerContext(dependencies, server.log);

  dependencies.pool.on('error', (error) =>
    server.log.warn(error, 'idle database connection failed'),
  );
  server.addHook('preClose', async () => drainConnections(server.server));
  server.addHook('onClose', () => dependencies.pool.end());

  // Many HTTP clients send `Content-Type: application/json` with every request, bodiless or not.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.register(helmet, {
    // Pages link only to their own origin, which is plain HTTP when PUBLIC_URL is.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // Under the default, `no-referrer`, browsers submit forms with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.register(registerRoutes, { context, routes: ROUTES });
  server.register(registerPageRoutes, { context, routes: PAGE_ROUTES });
  server.register(registerBillingWebhook, { context });
  return server;
}
