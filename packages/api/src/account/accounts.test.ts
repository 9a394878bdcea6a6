import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

const getProfile = async (member) => (await app.http.get('/me').set(member.headers)).body;

describe('PATCH /me', () => {
  it.each([
    [' ぶどう係　', 'ぶどう係'],
    ['朝一', '朝一'],
    ['🎰'.repeat(20), '🎰'.repeat(20)],
  ])('stores displayName (%j)', async (displayName, expected) => {
    const member = await createMember(app);
    await app.http.patch('/me').set(member.headers).send({ displayName });
    expect((await getProfile(member)).displayName).toBe(expected);
  });

  it.each(['a', 'a'.repeat(21), '   ', 'a\nb', 'a\0b', '\u200b\u3164', 'ab\u202e'])(
    'refuses displayName (%j)',
    async (displayName) => {
      const member = await createMember(app);
      expect((await app.http.patch('/me').set(member.headers).send({ displayName })).status).toBe(400);
    },
  );

  it('ignores a role in the body', async () => {
    const member = await createMember(app);
    await app.http.patch('/me').set(member.headers).send({ displayName: 'Mika', role: 'moderator' });
    expect((await getProfile(member)).role).toBe('member');
  });
});

it('derives the contact address from MAIL_FROM', async () => {
  expect((await app.http.get('/contact')).body).toEqual({ email: 'sender@example.com' });
});

describe('with CONTACT_EMAIL', () => {
  const configuredApp = useTestApp({ CONTACT_EMAIL: 'help@example.com' });

  it('returns it as the contact address', async () => {
    expect((await configuredApp.http.get('/contact')).body).toEqual({ email: 'help@example.com' });
  });
});
