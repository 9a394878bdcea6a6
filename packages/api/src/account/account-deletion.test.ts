import { once } from 'node:events';
import { expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { requestCode, signIn } from '../../test/support/sign-in.ts';
import { connectSocket } from '../../test/support/sockets.ts';
import { buildChange, buildEstimate, buildSession } from '../../test/support/sync.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { TOKEN_LIFETIME_MS } from '../access/auth-tokens.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

const app = useTestApp();

const deleteAccount = (member) => app.http.delete('/me').set(member.headers).expect(204);

async function createMemberWithRecords() {
  const member = await createMember(app);
  await requestCode(app, member.email);
  await app.http
    .post('/sessions/import')
    .set(member.headers)
    .send({ sessions: [buildChange(buildSession())], estimates: [buildChange(buildEstimate())] })
    .expect(200);
  return member;
}

/** Returns the tables in which any column contains the member's id or email address. */
async function findReferencingTables({ id, email }) {
  const { rows } = await app.database.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await app.database.query(
      `SELECT 1 FROM ${tablename} AS entry WHERE entry::text LIKE ANY($1)`,
      [[`%${id}%`, `%${email}%`]],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames.sort();
}

it('leaves no row that mentions the member', async () => {
  const member = await createMemberWithRecords();
  await deleteAccount(member);
  expect(await findReferencingTables(member)).toEqual([]);
});

it("keeps other members' rows", async () => {
  const other = await createMemberWithRecords();
  await deleteAccount(await createMemberWithRecords());
  expect(await findReferencingTables(other)).toEqual([
    'auth_tokens',
    'sign_in_codes',
    'sync_counters',
    'synced_records',
    'users',
  ]);
});

it('has a deletion rule on every foreign key to users', async () => {
  const { rows } = await app.database.query(
    "SELECT conname FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')",
  );
  expect(rows).toEqual([]);
});

it('has a foreign key on every column that names a user', async () => {
  const { rows } = await app.database.query(
    `SELECT relname, attname
       FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
        AND attname ~ '(user|author|owner|reporter|moderator|blocker|blocked)_id$'
        AND NOT EXISTS (
          SELECT FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY(conkey))`,
  );
  expect(rows).toEqual([]);
});

it("closes the member's sockets", async () => {
  const member = await createMember(app);
  const disconnection = once(await connectSocket(app, member), 'disconnect');
  await deleteAccount(member);
  expect((await disconnection)[0]).toBe('io server disconnect');
});

it('deletes a banned member', async () => {
  const member = await createMember(app, { banned: true });
  await deleteAccount(member);
  expect((await app.http.get('/me').set(member.headers)).status).toBe(401);
});

it('creates a new account when the address signs in again', async () => {
  const member = await createMember(app);
  await deleteAccount(member);
  expect((await signIn(app, member.email)).isNewUser).toBe(true);
});

it('keeps the account when a deletion handler fails', async () => {
  const member = await createMember(app);
  const service = app.nest.get(AccountDeletionService);
  service.registerHandler(async (_transaction, userId) => {
    if (userId === member.id) throw new Error('handler failed');
  });
  await expect(service.deleteAccount(member.id)).rejects.toThrow('handler failed');
  expect((await app.http.get('/me').set(member.headers)).status).toBe(200);
});

it("answers the token of another of the member's devices with account_deleted", async () => {
  const member = await createMember(app);
  const { token } = await signIn(app, member.email);
  await deleteAccount(member);
  expect(await app.http.get('/me').set('Authorization', `Bearer ${token}`)).toMatchObject({
    status: 401,
    body: { code: 'account_deleted' },
  });
});

it('answers the expired token of an existing account with unauthorized', async () => {
  const member = await createMember(app);
  app.clock.advanceTime(TOKEN_LIFETIME_MS);
  expect((await app.http.delete('/me').set(member.headers)).body.code).toBe('unauthorized');
});
