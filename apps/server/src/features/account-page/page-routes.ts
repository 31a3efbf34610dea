import { requestDeletionEndpoint } from '@shoe-repair/contract/account-deletion';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { parseInput } from '../../http/parse-input.ts';
import { createDeletionCode } from '../account-deletion/create-deletion-code.ts';
import { requestDeletion } from '../account-deletion/request-deletion.ts';
import { withdrawDeletion } from '../account-deletion/withdraw-deletion.ts';
import { createSession } from '../auth/create-session.ts';
import { createSignInCode } from '../auth/create-sign-in-code.ts';
import { deleteOtherSessions, deleteSession } from '../auth/delete-session.ts';
import { createPublicPageRoute, createUserPageRoute } from './account-page-route.ts';
import { redirectToAccountPage, sendAccountPage } from './send-account-page.ts';
import { sendDeletionCodePage, sendSignInCodePage } from './send-code-page.ts';
import { sendSignInPage } from './send-sign-in-page.ts';
import { clearSessionCookie, getCookieExpiryTime, setSessionCookie } from './session-cookie.ts';

export const accountPageRoutes = [
  createUserPageRoute('GET', '/account', sendAccountPage),

  createPublicPageRoute('POST', '/account/sign-in-code', async (context) => {
    const rawInput = { ...context.form, language: context.language };
    try {
      await createSignInCode(context, parseInput(createSignInCodeEndpoint, rawInput));
    } catch (error) {
      return sendSignInPage(context, error);
    }
    return sendSignInCodePage(context);
  }),

  createPublicPageRoute('POST', '/account/sign-in', async (context) => {
    try {
      const input = parseInput(createSessionEndpoint, context.form);
      const session = await createSession(context, input, getCookieExpiryTime(context.currentTime));
      setSessionCookie(context, session.token);
    } catch (error) {
      return sendSignInCodePage(context, error);
    }
    return redirectToAccountPage(context);
  }),

  createUserPageRoute('POST', '/account/sign-out', async (context) => {
    await deleteSession(context);
    clearSessionCookie(context);
    return redirectToAccountPage(context);
  }),

  createUserPageRoute('POST', '/account/sign-out-others', async (context) => {
    await deleteOtherSessions(context);
    return redirectToAccountPage(context, 'signedOutOthers');
  }),

  createUserPageRoute('POST', '/account/deletion-code', async (context) => {
    try {
      await createDeletionCode(context, context.language);
    } catch (error) {
      return sendDeletionCodePage(context, error);
    }
    return sendDeletionCodePage(context);
  }),

  createUserPageRoute('POST', '/account/deletion', async (context) => {
    try {
      await requestDeletion(context, parseInput(requestDeletionEndpoint, context.form));
    } catch (error) {
      return sendDeletionCodePage(context, error);
    }
    return redirectToAccountPage(context);
  }),

  createUserPageRoute('POST', '/account/deletion-withdrawal', async (context) => {
    await withdrawDeletion(context);
    return redirectToAccountPage(context, 'deletionWithdrawn');
  }),
];
