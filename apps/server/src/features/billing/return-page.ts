import type { I18n } from '@lingui/core';
import { BILLING_RETURN_URL } from '@shoe-repair/contract/billing';
import { getPageLanguage } from '../../html/get-page-language.ts';
import { sendPage } from '../../html/send-page.ts';
import type { MemberIoContext } from '../../http/context.ts';
import type { PageRoute } from '../../http/page-route.ts';
import { createI18n } from '../../i18n.ts';

/** Where the provider's pages redirect to. Anyone can open it, so it reads and writes nothing. */
export const returnPageRoute: PageRoute = {
  method: 'GET',
  path: '/billing/return',
  handleRequest(_context, request, reply) {
    const language = getPageLanguage(request);
    const i18n = createI18n(language);
    return sendPage(reply, 'message-page', language, {
      ...getPageContent(i18n, request.query.result),
      link: { url: BILLING_RETURN_URL, label: i18n._('Back to the app') },
    });
  },
};

export function getReturnPageUrl(
  { publicUrl, user }: MemberIoContext,
  result: 'completed' | 'cancelled' | 'managed',
): string {
  return `${publicUrl}${returnPageRoute.path}?result=${result}&language=${user.language}`;
}

function getPageContent(i18n: I18n, result: unknown) {
  switch (result) {
    case 'completed':
      return {
        icon: 'check',
        tone: 'success',
        title: i18n._('Thank you'),
        message: i18n._('Premium starts as soon as the payment is confirmed.'),
      };
    case 'cancelled':
      return {
        icon: 'alert',
        tone: 'neutral',
        title: i18n._('Purchase not completed'),
        message: i18n._('Your plan has not changed. You can subscribe in the app at any time.'),
      };
    default:
      return {
        icon: 'smartphone',
        tone: 'neutral',
        title: i18n._('All done'),
        message: i18n._('Any change to your subscription will show in the app in a moment.'),
      };
  }
}
