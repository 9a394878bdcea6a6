import { beforeEach, describe, expect, it } from 'vitest';
import { ESTIMATE_REQUEST, NEUTRAL_ESTIMATE_OUTPUT } from '../../test/support/estimates.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp({
  TRUST_PROXY: '127.0.0.1',
  AI_ADDRESS_MINUTE_LIMIT: '2',
  AI_ADDRESS_DAILY_LIMIT: '3',
  AI_DAILY_LIMIT: '4',
});

/** Sends one concurrent request per forwarded client address and returns the sorted outcomes. */
async function sendRequests(clientAddresses) {
  const responses = await Promise.all(
    clientAddresses.map((address) =>
      app.http.post('/ai/estimate').set('X-Forwarded-For', address).send(ESTIMATE_REQUEST),
    ),
  );
  return responses.map((response) => response.body.code ?? 'ok').sort();
}

const FIVE_ADDRESSES = [1, 2, 3, 4, 5].map((index) => `192.0.2.${index}`);

describe('AI limits', () => {
  beforeEach(() => app.llm.setOutput(NEUTRAL_ESTIMATE_OUTPUT));

  it('limits one address per minute', async () => {
    expect(await sendRequests(Array(3).fill('192.0.2.1'))).toEqual(['ok', 'ok', 'rate_limited']);
  });

  it('counts an IPv6 subnet as one address', async () => {
    expect(await sendRequests(['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([
      'ok',
      'ok',
      'rate_limited',
    ]);
  });

  it('limits one address per day', async () => {
    await sendRequests(Array(2).fill('192.0.2.1'));
    app.clock.advanceTime(60_000);
    expect(await sendRequests(Array(2).fill('192.0.2.1'))).toEqual(['ai_daily_limit_reached', 'ok']);
  });

  it('limits the daily total across addresses', async () => {
    expect(await sendRequests(FIVE_ADDRESSES)).toEqual(['ai_daily_limit_reached', 'ok', 'ok', 'ok', 'ok']);
  });

  it('resets the daily total at midnight in Asia/Tokyo', async () => {
    await sendRequests(FIVE_ADDRESSES);
    app.clock.setTime('2027-01-09T00:00:00+09:00');
    expect(await sendRequests(['192.0.2.1'])).toEqual(['ok']);
  });
});
