import { expect, it } from 'vitest';
import { useCommandService } from '../../test/support/command-service.ts';
import { createMember } from '../../test/support/members.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { UserAccessModule } from './user-access.module.ts';
import { UserAccessService } from './user-access.service.ts';

const app = useTestApp();
const getService = useCommandService(app, UserAccessModule, UserAccessService);

const getProfile = async (member) => (await app.http.get('/me').set(member.headers)).body;

it('sets a role by email address', async () => {
  const member = await createMember(app);
  await getService().setRole(member.email.toUpperCase(), 'moderator');
  expect((await getProfile(member)).role).toBe('moderator');
});

it('bans by id', async () => {
  const member = await createMember(app);
  await getService().setBanned(member.id, true);
  expect((await getProfile(member)).banned).toBe(true);
});

it('lifts a ban', async () => {
  const member = await createMember(app, { banned: true });
  await getService().setBanned(member.email, false);
  expect((await getProfile(member)).banned).toBe(false);
});

it('names an unknown user', async () => {
  await expect(getService().setBanned('nobody@example.com', true)).rejects.toThrow('(nobody@example.com)');
});

it('names the valid roles for an unknown role', async () => {
  await expect(getService().setRole('a@example.com', 'admin')).rejects.toThrow('member, moderator');
});
