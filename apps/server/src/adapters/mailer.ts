import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MILLISECONDS = 8_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MILLISECONDS,
    greetingTimeout: SMTP_TIMEOUT_MILLISECONDS,
    socketTimeout: SMTP_TIMEOUT_MILLISECONDS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: senderAddress });
    },
  };
}
