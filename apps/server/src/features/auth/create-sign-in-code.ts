import {
  EMAIL_CODE_LIFETIME_MINUTES,
  type createSignInCodeEndpoint,
} from '@shoe-repair/contract/auth';
import type { EmptyOutput, ParsedInput } from '@shoe-repair/contract/endpoint';
import type { PublicContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { sendEmailCode } from './email-code.ts';

/** Never reads `users`, so neither the response nor its timing reveals whether `email` is known. */
export async function createSignInCode(
  context: PublicContext,
  { email, language }: ParsedInput<typeof createSignInCodeEndpoint>,
): Promise<EmptyOutput> {
  const i18n = createI18n(language);
  await sendEmailCode(context, { email, language, purpose: 'signIn' }, (code) => ({
    subject: i18n._('{code} is your sign-in code', { code }),
    heading: i18n._('Your sign-in code'),
    code,
    paragraphs: [
      i18n._(
        '{minuteCount, plural, one {It works once, within # minute.} other {It works once, within # minutes.}}',
        { minuteCount: EMAIL_CODE_LIFETIME_MINUTES },
      ),
      i18n._('If you did not ask for it, you can ignore this email.'),
    ],
  }));
  return {};
}
