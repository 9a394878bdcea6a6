import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../../test/support/smtp-server.ts';
import { SmtpMailer } from './smtp-mailer.ts';

const MESSAGE = { to: 'player@example.com', subject: 'Subject', text: 'Text' };

/** Starts an HTTP proxy that connects every host name to `port` on loopback, and returns its URL. */
async function startProxy(port) {
  const proxy = createServer().on('connect', (_, client) => {
    client.write('HTTP/1.1 200 OK\r\n\r\n');
    pipeline(client, connect(port, '127.0.0.1'), client, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

/** Starts a loopback server that requires a password, and a mailer that reaches it under the name `host`. */
async function createMailer({ host, hasStartTls }) {
  const logins = [];
  const server = await startSmtpServer({
    authOptional: false,
    allowInsecureAuth: true,
    disabledCommands: hasStartTls ? [] : ['STARTTLS'],
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, isEncrypted: secure });
      callback(null, { user: username });
    },
  });
  onTestFinished(server.close);
  const proxyUrl = await startProxy(Number(new URL(server.config.SMTP_URL).port));
  const SMTP_URL = `smtp://user:p%40ss@${host}:587?proxy=${proxyUrl}`;
  return { mailer: new SmtpMailer({ ...server.config, SMTP_URL }), logins, server };
}

it('sends the password and the message after STARTTLS', async () => {
  // The test server's certificate is self-signed.
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { mailer, logins, server } = await createMailer({ host: 'mail.invalid', hasStartTls: true });

  await mailer.sendMail(MESSAGE);

  expect(logins).toEqual([{ username: 'user', password: 'p@ss', isEncrypted: true }]);
  expect(server.messages).toHaveLength(1);
});

it.each([
  ['offers no STARTTLS', false, /ETLS/],
  ['has an invalid certificate', true, /ESOCKET|ETLS/],
])('sends nothing to a remote host that %s', async (_, hasStartTls, expectedError) => {
  const { mailer, logins, server } = await createMailer({ host: 'mail.invalid', hasStartTls });

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(expectedError);

  expect([logins, server.messages]).toEqual([[], []]);
});

it.each(['localhost', '127.0.0.1', '[::1]'])('needs no TLS for %s', async (host) => {
  const { mailer, server } = await createMailer({ host, hasStartTls: false });

  await mailer.sendMail(MESSAGE);

  expect(server.messages).toHaveLength(1);
});
