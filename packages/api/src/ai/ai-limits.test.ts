import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { LLM_OUTPUT } from '../../test/support/example-requests.ts';
import { createMember } from '../../test/support/members.ts';
import { connectSocket } from '../../test/support/sockets.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const BODIES = {
  translate: { text: 'Hello', lang: 'ja' },
  calm: { id: randomUUID(), text: 'Hello', lang: 'en' },
  photo: { modelId: 'my-juggler-v', photo: 'not an image', lang: 'en' },
};

function createGuest(address = '192.0.2.1') {
  return { headers: { 'X-Installation-Id': randomUUID(), 'X-Forwarded-For': address } };
}

function useLimitedApp(environment) {
  const app = useTestApp({ TRUST_PROXY: '127.0.0.1', ...environment });
  beforeEach(() => app.llm.setOutput(LLM_OUTPUT));

  /** Resolves to the error code, or to 'ok'. */
  app.runTask = async (caller, task = 'translate') =>
    (await app.http.post(`/ai/${task}`).set(caller.headers).send(BODIES[task])).body.code ?? 'ok';
  app.runTasks = async (callers, task) =>
    (await Promise.all(callers.map((caller) => app.runTask(caller, task)))).sort();
  return app;
}

describe('the default limits', () => {
  const app = useLimitedApp();

  it('answer 40 members at one address in a minute', async () => {
    const members = await Promise.all(Array.from({ length: 40 }, () => createMember(app)));
    expect(await app.runTasks(members)).toEqual(Array(40).fill('ok'));
  });

  it("refuse one guest's 21st request in a minute", async () => {
    expect(await app.runTasks(Array(21).fill(createGuest()))).toEqual([
      ...Array(20).fill('ok'),
      'rate_limited',
    ]);
  });
});

describe("a caller's daily limit", () => {
  const app = useLimitedApp({ AI_CALLER_DAILY_LIMIT: '1', AI_ADDRESS_DAILY_LIMIT: '2' });

  it('does not count rejected requests in the address limit', async () => {
    await app.runTasks(Array(5).fill(createGuest()));
    expect(await app.runTask(createGuest())).toBe('ok');
  });

  it('counts a member across installations and addresses', async () => {
    const member = await createMember(app);
    const devices = ['192.0.2.1', '192.0.2.2'].map((address) => ({
      headers: { ...createGuest(address).headers, ...member.headers },
    }));
    expect(await app.runTasks(devices)).toEqual(['ai_daily_limit_reached', 'ok']);
  });

  it('counts guests without an installation id by address', async () => {
    expect(await app.runTasks(Array(2).fill({ headers: {} }))).toEqual(['ai_daily_limit_reached', 'ok']);
  });

  it('counts an installation across HTTP and the socket', async () => {
    const guest = createGuest();
    const socket = await connectSocket(app);
    await socket.emitWithAck('message', {
      ...BODIES.calm,
      installationId: guest.headers['X-Installation-Id'],
    });
    expect(await app.runTask(guest, 'calm')).toBe('ai_daily_limit_reached');
  });

  it('does not count a provider failure', async () => {
    const guest = createGuest();
    app.llm.setStatus(500);
    await app.runTask(guest);
    app.llm.setOutput(LLM_OUTPUT);
    expect(await app.runTask(guest)).toBe('ok');
  });

  it('does not count invalid photos', async () => {
    const guest = createGuest();
    for (let index = 0; index < 3; index += 1)
      expect(await app.runTask(guest, 'photo')).toBe('unsupported_image');
    expect(await app.runTask(guest)).toBe('ok');
  });

  it('resets at midnight in Asia/Tokyo', async () => {
    const guest = createGuest();
    await app.runTask(guest);
    app.clock.setTime('2027-01-09T00:00:00+09:00');
    expect(await app.runTask(guest)).toBe('ok');
  });
});

describe('the shared limits', () => {
  const app = useLimitedApp({
    AI_ADDRESS_MINUTE_LIMIT: '2',
    AI_ADDRESS_DAILY_LIMIT: '3',
    AI_DAILY_LIMIT: '4',
  });
  const createGuestsAtDistinctAddresses = () =>
    [1, 2, 3, 4].map((index) => createGuest(`198.51.100.${index}`));

  it('limit the installations of one IPv6 subnet per minute', async () => {
    const guests = ['2001:db8::1', '2001:db8::2', '2001:db8::3'].map(createGuest);
    expect(await app.runTasks(guests)).toEqual(['ok', 'ok', 'rate_limited']);
  });

  it('limit the installations of one address per day', async () => {
    await app.runTasks([createGuest(), createGuest()]);
    app.clock.advanceTime(60_000);
    expect(await app.runTasks([createGuest(), createGuest()])).toEqual(['ai_daily_limit_reached', 'ok']);
  });

  it('limit the daily total across addresses', async () => {
    await app.runTasks(createGuestsAtDistinctAddresses());
    expect(await app.runTask(createGuest())).toBe('ai_daily_limit_reached');
  });

  it('count failed provider requests in the daily total', async () => {
    app.llm.setChoice({ content: '{"text":"Hel' }, 'length');
    await app.runTasks(createGuestsAtDistinctAddresses());
    expect(await app.runTask(createGuest())).toBe('ai_daily_limit_reached');
  });
});

describe.each(['AI_CALLER_DAILY_LIMIT', 'AI_ADDRESS_DAILY_LIMIT', 'AI_DAILY_LIMIT'])('%s', (variable) => {
  const app = useLimitedApp({ [variable]: '5' });

  it('keeps its last fifth for the calm chat', async () => {
    const guest = createGuest();
    await app.runTasks(Array(5).fill(guest));
    expect(await app.runTasks([guest, guest], 'calm')).toEqual(['ai_daily_limit_reached', 'ok']);
  });
});
