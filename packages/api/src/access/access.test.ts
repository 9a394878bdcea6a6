import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

const routes = Object.entries(JSON.parse(readFileSync('openapi.json', 'utf8')).paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      path,
      level: operation['x-access-level'],
    })),
);
const memberRoutes = routes.filter(({ level }) => level === 'member');
const moderatorRoutes = routes.filter(({ level }) => level === 'moderator');

/** Sync routes refuse a banned user's changes themselves. */
const allowsBanned = ({ method, path }) =>
  path.endsWith('/sync') || ['post /auth/sign-out', 'delete /me'].includes(`${method} ${path}`);

async function getErrorCode({ method, path }, headers = {}) {
  return (await app.http[method](path.replace(/{\w+}/g, randomUUID())).set(headers)).body.code;
}

it('declares an access level on every route', () => {
  expect(routes.filter(({ level }) => level === undefined)).toEqual([]);
});

it.each([...memberRoutes, ...moderatorRoutes])('refuses a guest on $method $path', async (route) => {
  expect(await getErrorCode(route)).toBe('unauthorized');
});

it.each(moderatorRoutes)('refuses a member on $method $path', async (route) => {
  expect(await getErrorCode(route, (await createMember(app)).headers)).toBe('forbidden');
});

it.each(moderatorRoutes)('refuses a banned moderator on $method $path', async (route) => {
  expect(
    await getErrorCode(route, (await createMember(app, { role: 'moderator', banned: true })).headers),
  ).toBe('forbidden');
});

it.each(memberRoutes.filter((route) => route.method !== 'get' && !allowsBanned(route)))(
  'refuses a banned member on $method $path',
  async (route) => {
    expect(await getErrorCode(route, (await createMember(app, { banned: true })).headers)).toBe('banned');
  },
);

it('lets a banned member read', async () => {
  const { headers } = await createMember(app, { banned: true });
  expect(await app.http.get('/me').set(headers)).toMatchObject({ status: 200, body: { banned: true } });
});

it('treats an unknown token as a guest on a guest route', async () => {
  expect((await app.http.get('/contact').set('Authorization', 'Bearer unknown')).status).toBe(200);
});

it('has no /dev/mail outside the dev entry', async () => {
  expect((await app.http.get('/dev/mail?to=member@example.com')).body.message).toMatch(/^Cannot GET/);
});

it('has no sample account outside the dev entry', async () => {
  const { rowCount } = await app.database.query(
    "SELECT 1 FROM users WHERE email IN ('member@example.com', 'moderator@example.com')",
  );
  expect(rowCount).toBe(0);
});
