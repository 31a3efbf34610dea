import { ApiError } from '@shoe-repair/contract/api-error';
import { LANGUAGE_NAMES } from '@shoe-repair/domain/language';
import type { FastifyReply } from 'fastify';
import { sendPage } from '../../html/send-page.ts';
import type { PublicPageContext } from './account-page-context.ts';
import { prepareFormError } from './prepare-form-error.ts';

export function sendSignInPage(context: PublicPageContext, error?: unknown): FastifyReply {
  const { reply, language, i18n, form } = context;
  return sendPage(reply, 'account/sign-in', language, {
    title: i18n._('Your account'),
    introduction: i18n._(
      'Here you can sign out a lost phone or delete your account. Use the same email as in the app.',
    ),
    emailLabel: i18n._('Email'),
    email: form.email ?? '',
    error: error && prepareFormError(context, error, i18n._('Enter a valid email address.')),
    submitLabel: i18n._('Email me a code'),
    languageLabel: i18n._('Language'),
    languageNames: LANGUAGE_NAMES,
  });
}

export function sendSessionExpiredPage(context: PublicPageContext): FastifyReply {
  const error = new ApiError('unauthenticated', 'session cookie is missing, unknown or expired');
  return sendSignInPage(context, error);
}
