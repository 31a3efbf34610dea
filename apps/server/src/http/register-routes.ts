import { hasJsonBody, type Endpoint } from '@shoe-repair/contract/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession } from '../features/auth/find-session.ts';
import { createPublicContext, type ServerContext, type Session } from './context.ts';
import { requireSession, type Route } from './route.ts';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

interface RawRequestParts {
  Params: Record<string, string>;
  Querystring: Record<string, unknown>;
}

/** The Fastify plugin that serves the API. */
export function registerRoutes(
  server: FastifyInstance,
  { context, routes }: { context: ServerContext; routes: Route[] },
): void {
  server.removeContentTypeParser('text/plain');
  server.decorateRequest('session', null);

  for (const route of routes) {
    // A plugin for each route, because Fastify scopes body parsers by plugin.
    server.register(async (routeScope) => {
      if (route.endpoint.upload) {
        acceptBinaryBody(routeScope, route.endpoint.upload.contentType);
      }
      registerRoute(routeScope, context, route);
    });
  }
}

/** Replaces the JSON parser, which would otherwise get the upload's higher body limit. */
function acceptBinaryBody(server: FastifyInstance, contentType: string): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(contentType, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}

function registerRoute(server: FastifyInstance, context: ServerContext, route: Route): void {
  const { endpoint } = route;
  server.route<RawRequestParts>({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.upload?.maxByteCount,
    // This hook runs before the body is read, so a signed-out client's upload is never buffered.
    async onRequest(request) {
      if (endpoint.access.role !== 'public') {
        request.session = requireSession(await findSession(context, getBearerToken(request)));
      }
    },
    async handler(request, reply) {
      const publicContext = createPublicContext(context, request);
      const output = await route.handleRequest(
        publicContext,
        request.session,
        getRawInput(endpoint, request),
      );
      return reply
        .header('Cache-Control', 'no-store')
        .type(endpoint.download?.contentType ?? 'application/json')
        .send(output);
    },
  });
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function getRawInput(
  endpoint: Endpoint,
  { params, query, body }: FastifyRequest<RawRequestParts>,
): unknown {
  if (hasJsonBody(endpoint)) {
    // A JSON string or number is passed on as it is, for the schema to reject.
    return typeof body === 'object' || body === undefined ? { ...body, ...params } : body;
  }
  const nonEmptyEntries = Object.entries(query).filter(([, value]) => value !== '');
  return { ...Object.fromEntries(nonEmptyEntries), ...params, content: body };
}
