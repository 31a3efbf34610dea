import type { Language } from '@shoe-repair/domain/language';
import type { FastifyReply } from 'fastify';
import { renderTemplate } from './render-template.ts';

/** Sends a template that uses the `page` layout. */
export function sendPage(
  reply: FastifyReply,
  templateName: string,
  language: Language,
  values: { title: string } & Record<string, unknown>,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .header('X-Robots-Tag', 'noindex')
    .send(renderTemplate(templateName, language, values));
}
