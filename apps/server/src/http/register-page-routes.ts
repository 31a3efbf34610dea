import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import { getPageLanguage } from '../html/get-page-language.ts';
import { sendErrorPage } from '../html/send-error-page.ts';
import { createPublicContext, type ServerContext } from './context.ts';
import { prepareErrorReply } from './handle-error.ts';
import type { PageRequest, PageRequestParts, PageRoute } from './page-route.ts';

/** The Fastify plugin that serves the web pages. */
export function registerPageRoutes(
  server: FastifyInstance,
  { context, routes }: { context: ServerContext; routes: PageRoute[] },
): void {
  server.removeAllContentTypeParsers();
  server.register(formbody);
  server.register(cookie);
  server.setErrorHandler<FastifyError, PageRequestParts>((error, request, reply) => {
    prepareErrorReply(error, request, reply);
    return sendErrorPage(reply, getPageLanguage(request));
  });

  for (const { method, path, handleRequest } of routes) {
    server.route<PageRequestParts>({
      method,
      url: path,
      async handler(request, reply) {
        if (method === 'POST' && !isSameOriginRequest(request, context.publicUrl)) {
          return sendErrorPage(reply.status(403), getPageLanguage(request));
        }
        return handleRequest(createPublicContext(context, request), request, reply);
      },
    });
  }
}

/** CSRF protection: a page can forge neither header. Older browsers send only `Origin`. */
function isSameOriginRequest({ headers }: PageRequest, publicUrl: string): boolean {
  return headers['sec-fetch-site'] === 'same-origin' || headers.origin === publicUrl;
}
