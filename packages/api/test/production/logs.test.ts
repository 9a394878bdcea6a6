import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { checkIn } from '../support/cards.ts';
import { AUTHOR_POSITION } from '../support/example-requests.ts';
import { createHall } from '../support/halls.ts';
import { useProductionApp } from '../support/server-process.ts';
import { requestCode, verifyCode } from '../support/sign-in.ts';
import { connectSocket } from '../support/sockets.ts';

const EMAIL = 'private-address@example.com';
const CHAT_TEXT = 'my debts';

const app = useProductionApp();

/** Signs in, then requests a code that the mail server refuses with a reply that quotes the address. */
async function runSignInRequests(server) {
  const code = await requestCode(server, EMAIL);
  const { token } = (await verifyCode(server, EMAIL, code).expect(200)).body;
  await verifyCode(server, EMAIL, code).expect(400);
  app.smtp.isRejecting = true;
  await server.http.post('/auth/request-code').send({ email: EMAIL }).expect(503);
  return { code, token, headers: { Authorization: `Bearer ${token}` } };
}

/** Ends with a check-in that fails with a PostgreSQL error that quotes the latitude. */
async function runPositionRequests(server, member) {
  await server.http.get('/halls/nearby').query(AUTHOR_POSITION).expect(200);
  await checkIn(server, member, await createHall(app), AUTHOR_POSITION).expect(201);
  await app.database.query('ALTER TABLE checkins ADD CHECK (lat::text::integer > 0) NOT VALID');
  await checkIn(server, member, await createHall(app), AUTHOR_POSITION).expect(500);
}

/** The LLM quotes the text in a reply, in invalid output and in an error, on both transports. */
async function runChatRequests(server, member) {
  const socket = await connectSocket(server, member, { reconnection: false });
  const message = { id: randomUUID(), text: CHAT_TEXT, lang: 'en' };
  async function sendMessage(expectedStatus) {
    await server.http.post('/ai/calm').send(message).expect(expectedStatus);
    await socket.emitWithAck('message', message);
  }

  app.llm.setOutput({ text: CHAT_TEXT, needsSupport: false });
  await sendMessage(200);
  app.llm.setChoice({ content: CHAT_TEXT });
  await sendMessage(502);
  app.llm.setHandler((response) => response.writeHead(400).end(CHAT_TEXT));
  await sendMessage(502);
  await server.http.post('/ai/calm').type('json').send(CHAT_TEXT).expect(400);
}

it('logs failures without tokens, codes, email addresses, coordinates or chat text', async () => {
  const server = await app.startServer();
  const member = await runSignInRequests(server);
  await runPositionRequests(server, member);
  await runChatRequests(server, member);
  await server.stop('SIGTERM');

  expect(server.output).toMatch(/SMTP failed.*SQLSTATE \(22P02\).*Task \(calm\) failed/s);
  for (const value of [member.token, member.code, EMAIL, CHAT_TEXT, ...Object.values(AUTHOR_POSITION)])
    expect(server.output).not.toContain(String(value));
});
