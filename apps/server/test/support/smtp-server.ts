import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `emails` holds what it received, parsed. */
export async function startSmtpServer(optionOverrides = {}) {
  const emails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      emails.push(await simpleParser(stream));
      callback();
    },
    ...optionOverrides,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    emails,
    getLatestCode: (recipient) =>
      /\d{6}/.exec(emails.findLast((email) => email.to.text === recipient).text)[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
