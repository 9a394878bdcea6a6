import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server. `messages` holds the mail that it accepted. `options` go to SMTPServer. */
export async function startSmtpServer(options) {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The package's bundled certificate has expired.
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _session, callback) {
      if (smtpServer.isStalled) smtpServer.stalledCallbacks.push(callback);
      else callback(smtpServer.isRejecting ? new Error(`Mailbox <${address}> is unavailable`) : undefined);
    },
    async onData(stream, session, callback) {
      const { from, subject, text } = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      smtpServer.messages.push({ from: from.value[0].address, recipients, subject, text });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate closes the connection during the handshake.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtpServer = {
    config: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Rokuscope <sender@example.com>',
    },
    messages: [],
    isRejecting: false,
    /** While true, RCPT TO gets no reply until `reset`. */
    isStalled: false,
    stalledCallbacks: [],
    reset() {
      smtpServer.messages = [];
      smtpServer.isRejecting = false;
      smtpServer.isStalled = false;
      for (const callback of smtpServer.stalledCallbacks.splice(0)) callback();
    },
    close: () => server.close(),
  };
  return smtpServer;
}
