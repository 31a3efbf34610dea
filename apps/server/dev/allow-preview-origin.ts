import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The browser preview runs on another loopback port. Phones send no `Origin` and need no CORS. */
export function allowPreviewOrigin(server: FastifyInstance): void {
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7_200,
  });
}
