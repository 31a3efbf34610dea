import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MILLISECONDS = 8_000;
/** The reply code and the optional enhanced status code, as in `550 5.1.1`. */
const SMTP_STATUS_PATTERN = /^\d{3}(?:[ -]\d\.\d{1,3}\.\d{1,3})?/;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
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
      await transport.sendMail({ ...email, from: senderAddress }).catch(throwWithoutResponse);
    },
  };
}

/** Keeps only the status of the SMTP server's response, whose text can quote the recipient. */
function throwWithoutResponse(error: SmtpError): never {
  if (!error.response) {
    throw error;
  }
  const status = SMTP_STATUS_PATTERN.exec(error.response)?.[0];
  throw new Error(`${error.command} failed with ${error.code}, status ${status}`);
}
