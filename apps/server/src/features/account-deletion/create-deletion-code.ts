import type { EmptyOutput } from '@shoe-repair/contract/endpoint';
import type { Language } from '@shoe-repair/domain/language';
import type { UserContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { sendEmailCode } from '../auth/email-code.ts';
import { getDeletionText } from './deletion-text.ts';

export async function createDeletionCode(
  context: UserContext,
  language: Language,
): Promise<EmptyOutput> {
  const i18n = createI18n(language);
  const { title, consequences, withdrawalPeriod } = getDeletionText(i18n, context.membership);
  const { email } = context.user;
  await sendEmailCode(context, { email, language, purpose: 'deletion' }, (code) => ({
    subject: i18n._('{code} is your code to confirm the deletion', { code }),
    heading: title,
    code,
    paragraphs: [
      consequences,
      withdrawalPeriod,
      i18n._('If you did not ask for this code, do not share it, and sign out your other devices.'),
    ],
  }));
  return {};
}
