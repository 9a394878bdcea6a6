import { LANGUAGES, PRIVACY_POLICY } from '@rokuscope/shared';
import Mustache from 'mustache';
import { describe, expect, it } from 'vitest';
import { useFeedApp } from '../../test/support/posts.ts';
import { generateEmail } from '../../test/support/sign-in.ts';

const app = useFeedApp({ CONTACT_EMAIL: 'support@example.com' });

describe('GET /privacy', () => {
  it.each(LANGUAGES)("has every section of the app's policy in %s", async (lang) => {
    const { text } = await app.http.get('/privacy').query({ lang }).expect('Content-Type', /html/);
    expect(
      Object.values(PRIVACY_POLICY).filter(({ body }) => !text.includes(Mustache.escape(body[lang]))),
    ).toEqual([]);
  });

  it.each(['Test AI', 'support@example.com'])('names %s', async (expected) => {
    expect((await app.http.get('/privacy')).text).toContain(expected);
  });

  it('is in Japanese for an unknown language', async () => {
    expect((await app.http.get('/privacy?lang=fr')).text).toContain('<html lang="ja">');
  });
});

describe('POST /delete-account', () => {
  const submitForm = (form) => app.http.post('/delete-account?lang=en').type('form').send(form);
  const getProfileStatus = async () => (await app.http.get('/me').set(app.author.headers)).status;

  async function requestCode(email = app.author.email) {
    await submitForm({ email }).expect(200);
    return { email, code: app.smtp.messages.at(-1).text.match(/\d{6}/)[0] };
  }

  it('mails a code that says it is for deletion, and deletes nothing yet', async () => {
    await requestCode();
    expect(app.smtp.messages[0].subject).toBe('Your code to delete your Rokuscope account');
    expect(await getProfileStatus()).toBe(200);
  });

  it('deletes the account and its posts with the mailed code', async () => {
    await app.createPost();
    expect((await submitForm(await requestCode())).text).toContain('Your account has been deleted.');
    expect([await getProfileStatus(), await app.listTexts()]).toEqual([401, []]);
  });

  it('accepts an address in capitals and a spaced full-width code', async () => {
    const { email, code } = await requestCode(` ${app.author.email.toUpperCase()}`);
    await submitForm({ email, code: code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `) });
    expect(await getProfileStatus()).toBe(401);
  });

  it.each(['', '12345', 'abcdef'])('keeps the account and asks again for code (%j)', async (code) => {
    const { text } = await submitForm({ ...(await requestCode()), code });
    expect(text).toMatch(/That code is not right.*name="code"/s);
    expect(await getProfileStatus()).toBe(200);
  });

  it("refuses another address's code", async () => {
    const { code } = await requestCode(app.reader.email);
    await submitForm({ email: app.author.email, code }).expect(400);
    expect(await getProfileStatus()).toBe(200);
  });

  it('says that no account exists only after the code', async () => {
    expect((await submitForm(await requestCode(generateEmail()))).text).toContain('No account uses');
  });

  it('escapes a mistyped address that it shows again', async () => {
    const { text } = await submitForm({ email: '"><b>' }).expect(400);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('states the wait at the limit', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();
    expect((await submitForm({ email: app.author.email })).text).toContain('Try again in 60 min.');
  });

  it('explains a mail outage', async () => {
    app.smtp.isRejecting = true;
    expect((await submitForm({ email: app.author.email })).text).toContain('We cannot send email right now.');
  });
});
