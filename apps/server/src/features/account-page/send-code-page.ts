import type { FastifyReply } from 'fastify';
import { sendPage } from '../../html/send-page.ts';
import { getDeletionText } from '../account-deletion/deletion-text.ts';
import type { PublicPageContext, UserPageContext } from './account-page-context.ts';
import { prepareFormError } from './prepare-form-error.ts';

export function sendSignInCodePage(context: PublicPageContext, error?: unknown): FastifyReply {
  const { reply, language, i18n, form } = context;
  return sendPage(reply, 'account/code', language, {
    ...getCodePageText(context, error),
    email: form.email ?? '',
    submitLabel: i18n._('Sign in'),
    submitPath: '/account/sign-in',
    resendPath: '/account/sign-in-code',
  });
}

export function sendDeletionCodePage(context: UserPageContext, error?: unknown): FastifyReply {
  const { reply, language, i18n, user, membership } = context;
  const { title, consequences } = getDeletionText(i18n, membership);
  return sendPage(reply, 'account/code', language, {
    ...getCodePageText(context, error),
    email: user.email,
    warning: consequences,
    submitLabel: title,
    submitPath: '/account/deletion',
    resendPath: '/account/deletion-code',
  });
}

function getCodePageText(context: PublicPageContext, error: unknown) {
  const { i18n } = context;
  return {
    title: i18n._('Check your email'),
    codeLabel: i18n._('Code from the email'),
    error: error && prepareFormError(context, error, i18n._('Enter all the digits of the code.')),
    resendLabel: i18n._('Send a new code'),
    cancelLabel: i18n._('Cancel'),
  };
}
