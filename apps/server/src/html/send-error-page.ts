import type { I18n } from '@lingui/core';
import type { Language } from '@shoe-repair/domain/language';
import type { FastifyReply } from 'fastify';
import { createI18n } from '../i18n.ts';
import { sendPage } from './send-page.ts';

/** Sends the page that explains `reply.statusCode`. */
export function sendErrorPage(reply: FastifyReply, language: Language): FastifyReply {
  const text = getErrorText(createI18n(language), reply.statusCode);
  return sendPage(reply, 'message-page', language, { icon: 'alert', tone: 'warning', ...text });
}

function getErrorText(i18n: I18n, statusCode: number) {
  switch (statusCode) {
    case 404:
      return {
        title: i18n._('This page does not exist'),
        message: i18n._('Check the link and try again.'),
      };
    case 429:
      return { title: i18n._('Too many attempts'), message: i18n._('Wait a while and try again.') };
    default:
      return {
        title: i18n._('Something went wrong'),
        message: i18n._('Go back, reload the page and try again.'),
      };
  }
}
