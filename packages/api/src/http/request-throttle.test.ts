import { beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const LIMIT = 3;
const CLIENT_ADDRESS = '2001:db8::1';

/** Each test starts in a new minute, in which CLIENT_ADDRESS has reached the limit. */
function setUpThrottledApp(environment) {
  const app = useTestApp({ REQUEST_ADDRESS_MINUTE_LIMIT: String(LIMIT), ...environment });
  const sendRequest = (address = CLIENT_ADDRESS) => app.http.get('/posts').set('X-Forwarded-For', address);
  let testCount = 0;

  beforeEach(async () => {
    testCount += 1;
    app.clock.advanceTime(testCount * 3_600_000);
    for (let index = 0; index < LIMIT; index += 1) await sendRequest().expect(200);
  });

  return { app, sendRequest };
}

describe('behind a trusted proxy', () => {
  const { app, sendRequest } = setUpThrottledApp({ TRUST_PROXY: '127.0.0.1' });

  it('answers rate_limited with the time until the next minute', async () => {
    app.clock.advanceTime(45_000);

    expect(await sendRequest()).toMatchObject({
      status: 429,
      headers: { 'retry-after': '15' },
      body: { code: 'rate_limited', details: { limit: LIMIT, retryAfterSeconds: 15 } },
    });
  });

  it('refuses a request to another route before parsing its body', async () => {
    const response = await app.http
      .post('/events')
      .set('X-Forwarded-For', CLIENT_ADDRESS)
      .type('json')
      .send('{');

    expect(response.status).toBe(429);
  });

  it('admits the address again in the next minute', async () => {
    app.clock.advanceTime(60_000);

    expect((await sendRequest()).status).toBe(200);
  });

  it('admits another address', async () => {
    expect((await sendRequest('203.0.113.7')).status).toBe(200);
  });

  it('counts the addresses of one IPv6 subnet together', async () => {
    expect((await sendRequest('2001:db8::2')).status).toBe(429);
  });
});

describe('without TRUST_PROXY', () => {
  const { sendRequest } = setUpThrottledApp();

  it('ignores X-Forwarded-For', async () => {
    expect((await sendRequest('203.0.113.7')).status).toBe(429);
  });
});
