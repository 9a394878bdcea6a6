import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { connectSocket, waitForEvent, waitForRelay } from '../../test/support/sockets.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { createApp } from '../create-app.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { RealtimeService } from './realtime.service.ts';

const FORWARDED_OPTIONS = { extraHeaders: { 'X-Forwarded-For': '203.0.113.7' } };

function getSocketData(app, socket) {
  return app.nest.get(RealtimeGateway).server.sockets.sockets.get(socket.id).data;
}

describe('one instance', () => {
  const app = useTestApp();

  it('delivers a broadcast to a guest', async () => {
    const received = waitForEvent(await connectSocket(app), 'sample');

    app.nest.get(RealtimeService).emitToAll('sample', { value: 1 });

    expect(await received).toEqual({ value: 1 });
  });

  it('identifies a member by the handshake token', async () => {
    const member = await createMember(app);

    expect(getSocketData(app, await connectSocket(app, member)).user.id).toBe(member.id);
  });

  it.each(['unknown', '\0', 7, null])('admits the token %j as a guest', async (token) => {
    expect(getSocketData(app, await connectSocket(app, { token })).user).toBeUndefined();
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const socket = await connectSocket(app, undefined, FORWARDED_OPTIONS);

    expect(getSocketData(app, socket).clientAddress).toBe('127.0.0.1');
  });

  it("sends a member's event to that member only", async () => {
    const members = [await createMember(app), await createMember(app)];
    const sockets = await Promise.all(members.map((member) => connectSocket(app, member)));
    const received = Promise.all(sockets.map((socket) => waitForEvent(socket, 'sample')));
    const messages = members.map((_, index) => ({ value: index }));

    members.forEach((member, index) =>
      app.nest.get(RealtimeService).emitToUser(member.id, 'sample', messages[index]),
    );

    expect(await received).toEqual(messages);
  });
});

describe('behind a proxy', () => {
  const app = useTestApp({ TRUST_PROXY: '10.0.0.0/8, 127.0.0.1' });

  it('takes clientAddress from X-Forwarded-For', async () => {
    const socket = await connectSocket(app, undefined, FORWARDED_OPTIONS);

    expect(getSocketData(app, socket).clientAddress).toBe('203.0.113.7');
  });
});

describe('two instances', () => {
  const app = useTestApp();
  let secondInstance;

  beforeAll(async () => {
    secondInstance = await createApp(app.dependencies);
    await secondInstance.listen(0, '127.0.0.1');
  });

  afterAll(() => secondInstance.close());

  async function relayEvent(payload) {
    return waitForRelay(secondInstance, await connectSocket(app), payload);
  }

  it('delivers an event from the other instance', async () => {
    expect(await relayEvent({ value: 1 })).toEqual({ value: 1 });
  });

  it('delivers a payload above the NOTIFY limit', async () => {
    const payload = { text: 'あ'.repeat(4000) };

    expect(await relayEvent(payload)).toEqual(payload);
  });

  it('disconnects a member from the other instance', async () => {
    const member = await createMember(app);
    const reason = waitForEvent(await connectSocket(app, member), 'disconnect');

    secondInstance.get(RealtimeService).disconnectUser(member.id);

    expect(await reason).toBe('io server disconnect');
  });

  it("closes a member's sockets on sign-out", async () => {
    const member = await createMember(app);
    const reason = waitForEvent(await connectSocket(app, member), 'disconnect');

    await app.http.post('/auth/sign-out').set(member.headers);

    expect(await reason).toBe('io server disconnect');
  });

  it('resumes the relay after the listening connections drop', async () => {
    const { rowCount } = await app.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );

    expect(rowCount).toBe(2);
    expect(await relayEvent({ value: 2 })).toEqual({ value: 2 });
  });
});
