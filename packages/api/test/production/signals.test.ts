import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { claimReward, createClaimants, createMission, createPack, getStockCounts } from '../support/cards.ts';
import { holdLocks, waitForBlockedQueries } from '../support/database-locks.ts';
import { LLM_OUTPUT } from '../support/example-requests.ts';
import { createMember } from '../support/members.ts';
import { sendPost } from '../support/posts.ts';
import { useProductionApp } from '../support/server-process.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { waitUntil } from '../support/wait-until.ts';

const app = useProductionApp();

function waitUntilNotReady(server) {
  return waitUntil(() =>
    server.http.get('/health/ready').then(
      ({ status }) => status === 503,
      (error) => error.message.includes('ECONNREFUSED'),
    ),
  );
}

describe('SIGTERM', () => {
  it('finishes a request in flight, then exits with status 0', async () => {
    const server = await app.startServer();
    const member = await createMember(app);
    const releaseLocks = await holdLocks(app.database, 'LOCK posts IN SHARE MODE');
    const status = sendPost(server, member).then((response) => response.status);
    await waitForBlockedQueries(app.database, 1);

    const exitCode = server.stop('SIGTERM');
    await waitUntilNotReady(server);
    await releaseLocks();

    expect(await status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('delivers the reply to a socket message in flight', async () => {
    const server = await app.startServer();
    const socket = await connectSocket(server, undefined, { reconnection: false });
    const outcome = Promise.race([waitForEvent(socket, 'reply'), waitForEvent(socket, 'disconnect')]);
    const llmResponse = await new Promise((resolve) => {
      app.llm.setHandler(resolve);
      socket.emit('message', { id: randomUUID(), text: 'Text', lang: 'en' });
    });

    const exitCode = server.stop('SIGTERM');
    await waitUntilNotReady(server);
    app.llm.setOutput(LLM_OUTPUT);
    app.llm.sendResponse(llmResponse);

    expect(await outcome).toMatchObject({ text: LLM_OUTPUT.text });
    expect(await exitCode).toBe(0);
  });
});

describe('SIGKILL', () => {
  /** Kills `server` while a lock on `table` holds each request between two writes of its transaction. */
  async function killDuringRequests(server, table, requests) {
    const releaseLocks = await holdLocks(app.database, `LOCK ${table} IN SHARE MODE`);
    const results = Promise.allSettled(requests);
    await waitForBlockedQueries(app.database, requests.length);
    await server.stop('SIGKILL');
    await results;
    await releaseLocks();
  }

  it('keeps stock plus claimed packs equal to stockTotal, also after the claims are retried', async () => {
    const server = await app.startServer();
    const pack = await createPack(app, { stockTotal: 20 });
    const mission = await createMission(app, { rewardPackId: pack.id });
    const members = await createClaimants(app, mission, 8);
    const claims = members.map((member) => claimReward(server, member, mission));
    await Promise.all(claims.slice(0, 3));

    await killDuringRequests(server, 'card_packs', claims.slice(3));

    expect(await getStockCounts(app, pack)).toEqual({ stockLeft: 17, claimedCount: 3 });
    for (const member of members) await claimReward(app, member, mission).expect(200);
    expect(await getStockCounts(app, pack)).toEqual({ stockLeft: 12, claimedCount: 8 });
  });

  it('keeps every acknowledged post and no interrupted one', async () => {
    const server = await app.startServer();
    const member = await createMember(app);
    const requests = Array.from({ length: 8 }, () => sendPost(server, member));
    const acknowledgedIds = (await Promise.all(requests.slice(0, 4))).map(({ body }) => body.id);

    await killDuringRequests(server, 'rate_limits', requests.slice(4));

    const { body } = await app.http.get('/me/posts').set(member.headers);
    expect(body.items.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
  });
});
