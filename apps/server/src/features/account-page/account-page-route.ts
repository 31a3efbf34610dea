import type { FastifyReply } from 'fastify';
import { getPageLanguage } from '../../html/get-page-language.ts';
import type { PublicContext } from '../../http/context.ts';
import type { PageRequest, PageRoute } from '../../http/page-route.ts';
import { createI18n } from '../../i18n.ts';
import { findSession } from '../auth/find-session.ts';
import type { PublicPageContext, UserPageContext } from './account-page-context.ts';
import { sendSessionExpiredPage, sendSignInPage } from './send-sign-in-page.ts';
import { getSessionCookie } from './session-cookie.ts';

export function createPublicPageRoute(
  method: PageRoute['method'],
  path: string,
  operation: (context: PublicPageContext) => Promise<unknown>,
): PageRoute {
  return {
    method,
    path,
    handleRequest: (context, request, reply) =>
      operation(createPageContext(context, request, reply)),
  };
}

/** Without a valid session cookie, the route answers with the sign-in form. */
export function createUserPageRoute(
  method: PageRoute['method'],
  path: string,
  operation: (context: UserPageContext) => Promise<unknown>,
): PageRoute {
  return {
    method,
    path,
    async handleRequest(publicContext, request, reply) {
      const context = createPageContext(publicContext, request, reply);
      const session = await findSession(context, getSessionCookie(request));
      if (session) {
        return operation({ ...context, ...session });
      }
      return method === 'GET' ? sendSignInPage(context) : sendSessionExpiredPage(context);
    },
  };
}

function createPageContext(
  context: PublicContext,
  request: PageRequest,
  reply: FastifyReply,
): PublicPageContext {
  const language = getPageLanguage(request);
  const { query, body: form = {} } = request;
  return { ...context, reply, query, form, language, i18n: createI18n(language) };
}
