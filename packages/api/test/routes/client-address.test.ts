import { describe, expect, it } from 'vitest';
import { createExampleRequest, sendRequest } from '../support/example-requests.ts';
import { ROUTES } from '../support/openapi.ts';
import { useTestApp } from '../support/test-app.ts';

const GUEST_WRITES = ROUTES.filter(({ method, level }) => method !== 'get' && level === 'guest');

/** Sends one request per X-Forwarded-For value and returns the number of clients that the limits distinguished. */
async function countClients(app, route, forwardedValues) {
  for (const value of forwardedValues)
    await sendRequest(app, route, createExampleRequest(route), { headers: { 'X-Forwarded-For': value } });
  const { rows } = await app.database.query('SELECT count(*)::integer FROM rate_limits GROUP BY scope');
  return Math.max(...rows.map(({ count }) => count));
}

describe('without TRUST_PROXY', () => {
  const app = useTestApp();

  it.each(GUEST_WRITES)('$path ignores X-Forwarded-For', async (route) => {
    expect(await countClients(app, route, ['203.0.113.1', '203.0.113.2'])).toBe(1);
  });
});

describe('with TRUST_PROXY', () => {
  const app = useTestApp({ TRUST_PROXY: '127.0.0.1' });

  it.each(GUEST_WRITES)('$path counts each forwarded address', async (route) => {
    expect(await countClients(app, route, ['203.0.113.1', '203.0.113.2'])).toBe(2);
  });

  it.each(GUEST_WRITES)('$path ignores addresses that the client prepended', async (route) => {
    expect(await countClients(app, route, ['192.0.2.1, 203.0.113.1', '192.0.2.2, 203.0.113.1'])).toBe(1);
  });

  it.each(GUEST_WRITES)('$path counts an IPv6 subnet as one client', async (route) => {
    expect(await countClients(app, route, ['2001:db8::1', '2001:db8::2'])).toBe(1);
  });
});
