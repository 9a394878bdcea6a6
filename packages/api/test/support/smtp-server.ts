import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server. `messages` holds the mail that it accepted. */
export async function startSmtpServer() {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The package's bundled certificate has expired.
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, callback) =>
      callback(smtpServer.isRejecting ? new Error('Mailbox unavailable') : undefined),
    async onData(stream, session, callback) {
      const { from, subject, text } = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      smtpServer.messages.push({ from: from.value[0].address, recipients, subject, text });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtpServer = {
    config: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Rokuscope <sender@example.com>',
    },
    messages: [],
    isRejecting: false,
    reset() {
      smtpServer.messages = [];
      smtpServer.isRejecting = false;
    },
    close: () => server.close(),
  };
  return smtpServer;
}
