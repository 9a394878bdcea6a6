import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../support/sign-in.ts';
import { buildChange } from '../support/sync.ts';
import { useTestApp } from '../support/test-app.ts';
import rowsByTable from './database-rows.json' with { type: 'json' };
import { createUpgradedDatabase } from './released-database.ts';

const app = useTestApp({}, { createDatabase: () => createUpgradedDatabase(rowsByTable) });
let token;

beforeEach(async () => {
  token ??= (await signIn(app, rowsByTable.users[0].email)).token;
});

async function syncChanges(path, changes = []) {
  return (await app.http.post(path).auth(token, { type: 'bearer' }).send({ cursor: 0, changes })).body;
}

it.each([
  ['play_session', '/sessions/sync'],
  ['estimate', '/estimates/sync'],
  ['hall_analysis', '/hall-analyses/sync'],
])('serves every %s of a released database unchanged', async (kind, path) => {
  const expectedItems = rowsByTable.synced_records
    .filter((row) => row.kind === kind)
    .map(({ id, revision, document }) => ({ id, revision, formatVersion: 1, data: JSON.parse(document) }))
    .sort((left, right) => left.revision - right.revision);

  expect((await syncChanges(path)).items).toEqual(expectedItems);
});

it('accepts the next attempt of a change whose response was lost before the upgrade', async () => {
  const row = rowsByTable.synced_records.find(({ kind }) => kind === 'play_session');
  const change = buildChange(
    { ...JSON.parse(row.document), big: 20 },
    { changeId: row.change_id, attempt: row.attempt + 1 },
  );

  expect((await syncChanges('/sessions/sync', [change])).upload.accepted).toMatchObject([{ id: row.id }]);
});
