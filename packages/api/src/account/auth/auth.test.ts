import { describe, expect, it } from 'vitest';
import { generateEmail, requestCode, signIn, verifyCode } from '../../../test/support/sign-in.ts';
import { useTestApp } from '../../../test/support/test-app.ts';
import { TOKEN_LIFETIME_MS } from '../../access/auth-tokens.service.ts';

const app = useTestApp({ SIGN_IN_ADDRESS_HOURLY_LIMIT: '8', SIGN_IN_EMAIL_DAILY_LIMIT: '6' });

const postCodeRequest = (body) => app.http.post('/auth/request-code').send(body);
const getProfile = (token) => app.http.get('/me').set('Authorization', `Bearer ${token}`);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const runConcurrently = (count, callback) => Promise.all(Array.from({ length: count }, callback));

async function createCode() {
  const email = generateEmail();
  return { email, code: await requestCode(app, email) };
}

describe('POST /auth/request-code', () => {
  it('mails the address from MAIL_FROM', async () => {
    const { email } = await createCode();
    expect(app.smtp.messages).toMatchObject([{ from: 'sender@example.com', recipients: [email] }]);
  });

  it.each([
    [undefined, 'Rokuscope ログインコード'],
    ['ko', 'Rokuscope 로그인 코드'],
    ['es', 'Tu código de acceso a Rokuscope'],
  ])('writes the mail for lang (%s)', async (lang, subject) => {
    await postCodeRequest({ email: generateEmail(), lang });
    expect(app.smtp.messages[0].subject).toBe(subject);
  });

  it('answers the same for a registered and an unregistered address', async () => {
    const { user } = await signIn(app);
    for (const email of [user.email, generateEmail()])
      expect(await postCodeRequest({ email })).toMatchObject({ status: 204, text: '' });
  });

  it.each([
    '',
    'mika',
    'mika@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
  ])('refuses email (%j)', async (email) => {
    expect((await postCodeRequest({ email })).body).toMatchObject({
      code: 'validation_failed',
      details: { field: 'email' },
    });
  });

  it('limits the requests for one email address per hour', async () => {
    const email = generateEmail();
    await runConcurrently(8, () => postCodeRequest({ email }));
    expect(app.smtp.messages).toHaveLength(5);
  });

  it('limits the requests for one email address per day', async () => {
    const email = generateEmail();
    await runConcurrently(5, () => postCodeRequest({ email }));
    app.clock.advanceTime(3_600_000);
    await runConcurrently(5, () => postCodeRequest({ email }));
    expect(app.smtp.messages).toHaveLength(6);
  });

  it('limits the requests from one client address', async () => {
    await runConcurrently(8, () => postCodeRequest({ email: generateEmail() }));
    expect(await postCodeRequest({ email: generateEmail() })).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
  });

  it('returns mail_unavailable when the mail server refuses the message', async () => {
    app.smtp.isRejecting = true;
    expect(await postCodeRequest({ email: generateEmail() })).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('does not count refused requests against the client address', async () => {
    const email = generateEmail();
    await runConcurrently(12, () => postCodeRequest({ email }));
    expect((await postCodeRequest({ email: generateEmail() })).status).toBe(204);
  });

  it('does not count undelivered codes against the email address', async () => {
    const email = generateEmail();
    app.smtp.isRejecting = true;
    await runConcurrently(5, () => postCodeRequest({ email }));
    app.smtp.isRejecting = false;
    expect((await postCodeRequest({ email })).status).toBe(204);
  });

  it('keeps the delivered code valid when a resend fails', async () => {
    const { email, code } = await createCode();
    app.smtp.isRejecting = true;
    await postCodeRequest({ email }).expect(503);
    expect((await verifyCode(app, email, code)).status).toBe(200);
  });

  it('does not store the code', async () => {
    const { email, code } = await createCode();
    const { rows } = await app.database.query('SELECT * FROM sign_in_codes WHERE email = $1', [email]);
    expect(Object.values(rows[0]).join()).not.toContain(code);
  });
});

describe('POST /auth/verify', () => {
  it('signs in with the code that arrived by SMTP', async () => {
    const { email, code } = await createCode();
    const { body } = await verifyCode(app, email, code);
    expect((await getProfile(body.token)).body).toMatchObject({ email, role: 'member', banned: false });
  });

  it('gives a new member a generated display name', async () => {
    expect(await signIn(app)).toMatchObject({
      isNewUser: true,
      user: { displayName: expect.stringMatching(/^Player\d+$/) },
    });
  });

  it.each(['  Mika@Example.COM ', 'ｍｉｋａ＠ｅｘａｍｐｌｅ．ｃｏｍ　'])(
    'signs (%j) in to the existing account',
    async (email) => {
      const { user } = await signIn(app, 'mika@example.com');
      expect(await signIn(app, email)).toMatchObject({ isNewUser: false, user });
    },
  );

  it('refuses and counts a wrong code', async () => {
    const { email, code } = await createCode();
    expect((await verifyCode(app, email, getWrongCode(code))).body).toMatchObject({
      code: 'code_invalid',
      details: { remainingAttempts: 4 },
    });
  });

  it("refuses another address's code", async () => {
    const { code } = await createCode();
    expect((await verifyCode(app, generateEmail(), code)).status).toBe(400);
  });

  it.each([
    [599_999, 200],
    [600_000, 400],
  ])('answers a code aged %i ms with %i', async (ageMs, status) => {
    const { email, code } = await createCode();
    app.clock.advanceTime(ageMs);
    expect((await verifyCode(app, email, code)).status).toBe(status);
  });

  it('accepts a code once, also under concurrent attempts', async () => {
    const { email, code } = await createCode();
    const responses = await runConcurrently(4, () => verifyCode(app, email, code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, status) => {
    const { email, code } = await createCode();
    await runConcurrently(attemptCount, () => verifyCode(app, email, getWrongCode(code)));
    expect((await verifyCode(app, email, code)).status).toBe(status);
  });

  it('locks on the fifth of 20 concurrent wrong attempts', async () => {
    const { email, code } = await createCode();
    const responses = await runConcurrently(20, () => verifyCode(app, email, getWrongCode(code)));
    expect(responses.filter(({ body }) => body.code === 'code_locked')).toHaveLength(16);
  });

  it('accepts a new code after a lock', async () => {
    const { email, code } = await createCode();
    await runConcurrently(5, () => verifyCode(app, email, getWrongCode(code)));
    expect((await signIn(app, email)).user.email).toBe(email);
  });

  it('refuses a code that a newer one replaced', async () => {
    const { email, code } = await createCode();
    await requestCode(app, email);
    expect((await verifyCode(app, email, code)).body.code).toBe('code_invalid');
  });

  it('limits the attempts from one client address', async () => {
    await runConcurrently(40, () => verifyCode(app, generateEmail(), '000000'));
    expect((await verifyCode(app, generateEmail(), '000000')).body.code).toBe('rate_limited');
  });
});

describe('tokens', () => {
  it('stores the hash of a token', async () => {
    const { token, user } = await signIn(app);
    const { rows } = await app.database.query(
      "SELECT user_id FROM auth_tokens WHERE token_hash = sha256(convert_to($1, 'UTF8'))",
      [token],
    );
    expect(rows).toEqual([{ user_id: user.id }]);
  });

  it('refuses an expired token', async () => {
    const { token } = await signIn(app);
    app.clock.advanceTime(TOKEN_LIFETIME_MS);
    expect((await getProfile(token)).status).toBe(401);
  });

  it('restarts the lifetime on GET /me', async () => {
    const { token } = await signIn(app);
    app.clock.advanceTime(TOKEN_LIFETIME_MS - 1);
    await getProfile(token);
    app.clock.advanceTime(TOKEN_LIFETIME_MS - 1);
    expect((await getProfile(token)).status).toBe(200);
  });

  it("revokes only the caller's token on sign-out", async () => {
    const first = await signIn(app);
    const second = await signIn(app, first.user.email);
    await app.http.post('/auth/sign-out').set('Authorization', `Bearer ${first.token}`).expect(204);
    expect([(await getProfile(first.token)).status, (await getProfile(second.token)).status]).toEqual([
      401, 200,
    ]);
  });
});
