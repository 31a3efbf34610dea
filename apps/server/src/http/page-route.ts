import type { FastifyReply, FastifyRequest } from 'fastify';
import type { PublicContext } from './context.ts';

export interface PageRequestParts {
  Params: Record<string, string>;
  Querystring: Record<string, unknown>;
  Body: Record<string, unknown> | undefined;
}

export type PageRequest = FastifyRequest<PageRequestParts>;

/** A route that a browser requests: a server-rendered page, a form action or a page's asset. */
export interface PageRoute {
  method: 'GET' | 'POST';
  path: string;
  handleRequest: (
    context: PublicContext,
    request: PageRequest,
    reply: FastifyReply,
  ) => PromiseLike<unknown> | FastifyReply;
}
