import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { checkIn } from '../support/cards.ts';
import { AUTHOR_POSITION } from '../support/example-requests.ts';
import { createHall } from '../support/halls.ts';
import { createMember } from '../support/members.ts';
import { useProductionApp } from '../support/server-process.ts';
import { requestCode, verifyCode } from '../support/sign-in.ts';
import { connectSocket } from '../support/sockets.ts';

const EMAIL = 'private-address@example.com';
const CHAT_TEXT = 'my debts';

const app = useProductionApp();

/** Runs `sendRequests` against a new server, and returns everything that the server has logged. */
async function captureLog(sendRequests) {
  const server = await app.startServer();
  await sendRequests(server);
  await server.stop('SIGTERM');
  return server.output;
}

/** The check-in fails with a PostgreSQL error that quotes the latitude. */
async function sendFailingCheckin(server) {
  await app.database.query('ALTER TABLE checkins ADD CHECK (lat::text::integer > 0) NOT VALID');
  return checkIn(server, await createMember(app), await createHall(app), AUTHOR_POSITION).expect(500);
}

it("logs a request's id, method, route pattern, status and duration, and nothing else of it", async () => {
  let response;
  const log = await captureLog(
    async (server) => (response = await server.http.get(`/posts/${randomUUID()}`)),
  );

  const requestId = response.headers['x-request-id'];
  expect(JSON.parse(log.split('\n').find((line) => line.includes(requestId)))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: expect.any(Number),
    hostname: expect.any(String),
    requestId,
    method: 'GET',
    route: '/posts/:postId',
    status: 404,
    durationMs: expect.any(Number),
  });
});

it('logs an unexpected error with its request id', async () => {
  let response;
  const log = await captureLog(async (server) => (response = await sendFailingCheckin(server)));

  expect(log).toContain(`Request (${response.headers['x-request-id']}) failed`);
});

it.each(['/posts?q=private-text', '/private-text', '/%E0private-text'])(
  'logs no text from the URL %s',
  async (path) => {
    expect(await captureLog((server) => server.http.get(path))).not.toContain('private-text');
  },
);

it('logs neither the code nor the token of a sign-in', async () => {
  let code;
  let token;
  const log = await captureLog(async (server) => {
    code = await requestCode(server, EMAIL);
    ({ token } = (await verifyCode(server, EMAIL, code).expect(200)).body);
    await server.http.get('/me').set('Authorization', `Bearer ${token}`).expect(200);
  });

  expect(log).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
});

it('logs a rejected mail without the address that the SMTP reply quotes', async () => {
  app.smtp.isRejecting = true;
  const log = await captureLog((server) => server.http.post('/auth/request-code').send({ email: EMAIL }));

  expect(log).toContain('SMTP failed');
  expect(log).not.toContain(EMAIL);
});

it('logs a PostgreSQL error without the coordinate that it quotes', async () => {
  const log = await captureLog(sendFailingCheckin);

  expect(log).toContain('SQLSTATE (22P02)');
  expect(log).not.toContain(String(AUTHOR_POSITION.lat));
});

it.each([
  ['a reply', () => app.llm.setOutput({ text: CHAT_TEXT, needsSupport: false })],
  ['invalid output', () => app.llm.setChoice({ content: CHAT_TEXT })],
  ['an error', () => app.llm.setHandler((response) => response.writeHead(400).end(CHAT_TEXT))],
])('logs no chat text that the LLM quotes in %s', async (_answer, prepareLlm) => {
  prepareLlm();
  const message = { id: randomUUID(), text: CHAT_TEXT, lang: 'en' };
  const log = await captureLog(async (server) => {
    await server.http.post('/ai/calm').send(message);
    await (await connectSocket(server, undefined, { reconnection: false })).emitWithAck('message', message);
  });

  expect(app.llm.requests).toHaveLength(2);
  expect(log).not.toContain(CHAT_TEXT);
});

it('logs no text of a malformed body', async () => {
  const log = await captureLog((server) =>
    server.http.post('/ai/calm').type('json').send(CHAT_TEXT).expect(400),
  );

  expect(log).not.toContain(CHAT_TEXT);
});
