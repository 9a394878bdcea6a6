import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from './smtp-mailer.ts';

const MESSAGE = { to: 'player@example.com', subject: 'Subject', text: 'Text' };

async function sendMailTo(handleConnection, timeoutMs) {
  const server = createServer((socket) => handleConnection(socket.on('error', () => {}))).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const config = { SMTP_URL: `smtp://127.0.0.1:${server.address().port}`, MAIL_FROM: 'sender@example.com' };
  return new SmtpMailer(config, timeoutMs).sendMail(MESSAGE);
}

it.each([
  ['drops the connection', (socket) => socket.resetAndDestroy()],
  ['speaks another protocol', (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')],
])('rejects when the server %s', async (_, handleConnection) => {
  await expect(sendMailTo(handleConnection)).rejects.toThrow('SMTP failed');
});

it("reports the reply's code without its text", async () => {
  const result = sendMailTo((socket) => socket.end(`554 No service for ${MESSAGE.to}\r\n`));

  await expect(result).rejects.toThrow(/^SMTP failed \(EPROTOCOL CONN 554\)$/);
});

it('rejects after timeoutMs when the server keeps the connection active without finishing a reply', async () => {
  let timer;
  onTestFinished(() => clearInterval(timer));

  const result = sendMailTo((socket) => {
    socket.write('220 Ready\r\n');
    timer = setInterval(() => socket.write('250-Continued\r\n'), 20);
  }, 300);

  await expect(result).rejects.toThrow('SMTP exceeded timeoutMs (300)');
});
