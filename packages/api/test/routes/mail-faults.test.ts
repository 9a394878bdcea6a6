import { describe, expect, it } from 'vitest';
import { generateEmail } from '../support/sign-in.ts';
import { useTestApp } from '../support/test-app.ts';
import { waitUntil } from '../support/wait-until.ts';

async function sendCodeRequest(app) {
  return app.http.post('/auth/request-code').send({ email: generateEmail() });
}

describe('a slow mail server', () => {
  const app = useTestApp();

  it('leaves every database connection to other routes', async () => {
    const { pool } = app.database;
    app.smtp.isStalled = true;
    const requests = Array.from({ length: pool.options.max + 1 }, () => sendCodeRequest(app));
    await waitUntil(() => app.smtp.stalledCallbacks.length === requests.length);

    expect(pool.idleCount).toBe(pool.totalCount);
    await app.http.get('/posts').expect(200);

    app.smtp.reset();
    await Promise.all(requests);
  });
});

describe('a mail server that does not respond', () => {
  const app = useTestApp({}, { dependencyTimeoutMs: 300 });

  it('causes mail_unavailable', async () => {
    app.smtp.isStalled = true;

    expect(await sendCodeRequest(app)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});
