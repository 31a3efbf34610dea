import type { Language } from '@shoe-repair/domain/language';
import type { Email } from '../adapters/mailer.ts';
import { renderTemplate } from './render-template.ts';

export interface EmailContent {
  subject: string;
  heading: string;
  code?: string;
  paragraphs: string[];
}

export function renderEmail(recipient: string, language: Language, content: EmailContent): Email {
  return {
    to: recipient,
    subject: content.subject,
    text: [content.heading, content.code, ...content.paragraphs].filter(Boolean).join('\n\n'),
    html: renderTemplate('email', language, content),
  };
}
