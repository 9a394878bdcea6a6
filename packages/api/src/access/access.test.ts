import { expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { ROUTES } from '../../test/support/openapi.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

it('declares an access level on every route', () => {
  expect(ROUTES.filter(({ level }) => level === undefined)).toEqual([]);
});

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
