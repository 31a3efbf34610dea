import type { I18n } from '@lingui/core';
import type { Language } from '@shoe-repair/domain/language';
import type { FastifyReply } from 'fastify';
import type { PublicContext, Session } from '../../http/context.ts';

export interface PublicPageContext extends PublicContext {
  reply: FastifyReply;
  query: Record<string, unknown>;
  /** The submitted fields, not yet validated. */
  form: Record<string, unknown>;
  language: Language;
  i18n: I18n;
}

export interface UserPageContext extends PublicPageContext, Session {}
