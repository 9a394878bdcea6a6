import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { holdLocks, waitForBlockedQueries } from '../support/database-locks.ts';
import { createMember } from '../support/members.ts';
import { sendPost } from '../support/posts.ts';
import { useProductionApp } from '../support/server-process.ts';
import { connectSocket, waitForEvent, waitForRelay } from '../support/sockets.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { waitUntil } from '../support/wait-until.ts';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const app = useProductionApp();
let proxy;
let server;

beforeAll(async () => {
  proxy = await startTcpProxy(app.config.DATABASE_URL);
  server = await app.startServer({ DATABASE_URL: proxy.url });
});

afterEach(endOutage);
afterAll(() => proxy.close());

async function endOutage() {
  proxy.endOutage();
  await waitUntil(async () => (await server.http.get('/health/ready')).ok);
}

/** Resolves with the response to a post whose transaction was open during `causeFault`. */
async function sendPostDuringFault(causeFault) {
  const member = await createMember(app);
  const releaseLocks = await holdLocks(app.database, 'LOCK rate_limits IN SHARE MODE');
  const [response] = await Promise.all([
    sendPost(server, member),
    waitForBlockedQueries(app.database, 1).then(causeFault),
  ]);
  await releaseLocks();
  return response;
}

it('stays live during an outage', async () => {
  await server.http.get('/posts').expect(200);
  proxy.startOutage();
  await waitUntil(() => server.output.includes('Connection lost'));

  expect((await server.http.get('/health/live')).status).toBe(200);
});

it.each(['/health/ready', '/posts'])('returns 503 for GET %s during an outage', async (path) => {
  proxy.startOutage();

  expect(await server.http.get(path)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('returns 503 instead of 401 when it cannot check a token', async () => {
  const { headers } = await createMember(app);
  proxy.startOutage();

  expect(await server.http.get('/me').set(headers)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('returns 503 when the connection drops during a transaction', async () => {
  expect(await sendPostDuringFault(proxy.startOutage)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('returns 503 when PostgreSQL terminates the connection during a transaction', async () => {
  const response = await sendPostDuringFault(() =>
    app.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    ),
  );

  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('accepts writes after an outage', async () => {
  proxy.startOutage();
  await server.http.get('/posts').expect(503);

  await endOutage();

  expect((await sendPost(server, await createMember(app))).status).toBe(201);
});

it('relays events to a socket that was connected before an outage', async () => {
  const socket = await connectSocket(server, undefined, { reconnection: false });
  await waitForRelay(app.nest, socket);
  proxy.startOutage();
  await server.http.get('/posts').expect(503);

  await endOutage();

  expect(await waitForRelay(app.nest, socket, { value: 1 })).toEqual({ value: 1 });
});

it('publishes events after a second outage interrupts the recovery of the relay', async () => {
  const socket = await connectSocket(server, undefined, { reconnection: false });
  const otherInstanceEvent = waitForEvent(await connectSocket(app), 'post:new');
  proxy.startOutage();
  proxy.endOutage();
  await proxy.startOutageAt('LISTEN');
  await endOutage();
  await waitForRelay(app.nest, socket);

  const { body: post } = await sendPost(server, await createMember(app)).expect(201);

  expect(await otherInstanceEvent).toMatchObject({ id: post.id });
});

it('starts during an outage and becomes ready after it', async () => {
  proxy.startOutage();
  const newServer = await app.startServer({ DATABASE_URL: proxy.url });
  await newServer.http.get('/health/ready').expect(503);

  proxy.endOutage();

  expect((await newServer.http.get('/health/ready')).status).toBe(200);
});
