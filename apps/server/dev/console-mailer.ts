import type { Mailer } from '../src/adapters/mailer.ts';

/** Prints the subject, which carries the code, instead of sending the email. */
export const consoleMailer: Mailer = {
  sendEmail(email) {
    console.log(`Email to ${email.to}: ${email.subject}`);
    return Promise.resolve();
  },
};
