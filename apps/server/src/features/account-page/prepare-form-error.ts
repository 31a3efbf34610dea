import { ApiError, type ApiErrorCode } from '@shoe-repair/contract/api-error';
import { prepareErrorReply } from '../../http/handle-error.ts';
import type { PublicPageContext } from './account-page-context.ts';

/**
 * Sets the reply's status for `error` and returns the text to show under the form's field.
 * Rethrows an error that the form cannot explain.
 */
export function prepareFormError(
  { i18n, reply }: PublicPageContext,
  error: unknown,
  invalidInputMessage: string,
): string {
  const messages: Partial<Record<ApiErrorCode, string>> = {
    invalidInput: invalidInputMessage,
    invalidSignInCode: i18n._('That code is wrong or has expired. Check it or ask for a new one.'),
    unauthenticated: i18n._('You were signed out. Sign in again to continue.'),
    rateLimited: i18n._('Too many attempts. Wait a while and try again.'),
    mailUnavailable: i18n._('The email could not be sent. Try again in a moment.'),
  };
  const message = error instanceof ApiError && messages[error.code];
  if (!message) {
    throw error;
  }
  prepareErrorReply(error, reply.request, reply);
  return message;
}
