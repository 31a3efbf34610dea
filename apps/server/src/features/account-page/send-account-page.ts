import { formatDateTime } from '@shoe-repair/domain/calendar-date';
import { getLocale, LANGUAGE_NAMES } from '@shoe-repair/domain/language';
import type { FastifyReply } from 'fastify';
import { sendPage } from '../../html/send-page.ts';
import { getDeletionText } from '../account-deletion/deletion-text.ts';
import { getDeletionSchedule } from '../account-deletion/get-deletion-schedule.ts';
import type { PublicPageContext, UserPageContext } from './account-page-context.ts';

export async function sendAccountPage(context: UserPageContext): Promise<unknown> {
  const { reply, language, i18n, user, membership } = context;
  const { accountErasureAt } = await getDeletionSchedule(context);
  return sendPage(reply, 'account/overview', language, {
    title: i18n._('Your account'),
    notice: getNoticeText(context),
    email: user.email,
    businessName: membership?.business.name,
    devices: {
      title: i18n._('Lost a phone?'),
      message: i18n._('Every other phone, tablet and browser will have to sign in again.'),
      submitLabel: i18n._('Sign out other devices'),
    },
    deletion: { ...getDeletionText(i18n, membership), submitLabel: i18n._('Request deletion') },
    scheduledDeletion: accountErasureAt && getScheduledDeletionText(context, accountErasureAt),
    signOutLabel: i18n._('Sign out'),
    languageLabel: i18n._('Language'),
    languageNames: LANGUAGE_NAMES,
  });
}

export function redirectToAccountPage(
  { reply, language }: PublicPageContext,
  notice?: 'signedOutOthers' | 'deletionWithdrawn',
): FastifyReply {
  const query = new URLSearchParams(notice ? { language, notice } : { language });
  return reply.redirect(`/account?${query}`, 303);
}

function getNoticeText({ query, i18n }: UserPageContext): string | null {
  switch (query.notice) {
    case 'signedOutOthers':
      return i18n._('Your other devices are signed out.');
    case 'deletionWithdrawn':
      return i18n._('The request is withdrawn. Nothing will be deleted.');
    default:
      return null;
  }
}

function getScheduledDeletionText(
  { i18n, language, membership }: UserPageContext,
  erasureAt: string,
) {
  const locale = membership ? getLocale(language, membership.business.countryCode) : language;
  const timeZone = membership?.business.timeZone ?? 'UTC';
  const erasureTime = new Date(erasureAt);
  return {
    title: i18n._('Deletion is scheduled'),
    date: formatDateTime(erasureTime, locale, { dateStyle: 'full', timeZone }),
    time: formatDateTime(erasureTime, locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    }),
    submitLabel: i18n._('Withdraw the request'),
  };
}
