import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTcpProxy } from '../../test/support/tcp-proxy.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { DatabaseUnavailableError } from './database-errors.ts';
import { Database } from './database.ts';

const app = useTestApp();

it('returns timestamps as ISO strings', async () => {
  const { rows } = await app.database.query(`SELECT '2027-01-08 09:00+09'::timestamptz AS time`);
  expect(rows).toEqual([{ time: '2027-01-08T00:00:00.000Z' }]);
});

it('rolls a transaction back when its callback rejects', async () => {
  const result = app.database.runTransaction(async (transaction) => {
    await transaction.query('CREATE TABLE uncommitted (id integer)');
    throw new Error('callback failed');
  });
  await expect(result).rejects.toThrow('callback failed');

  const { rows } = await app.database.query(`SELECT to_regclass('uncommitted') AS name`);
  expect(rows).toEqual([{ name: null }]);
});

it("limits the duration of the server's statements", async () => {
  expect((await app.database.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: '10s' }]);
});

it('does not report an invalid statement as unavailability', async () => {
  await expect(app.database.query('SELECT missing_column')).rejects.toMatchObject({ code: '42703' });
});

it.each([
  ['a query', (database) => database.query('SELECT 1')],
  ['a transaction', (database) => database.runTransaction(async () => {})],
])('discards a connection that stops responding during %s', async (_, runStatement) => {
  const proxy = await startTcpProxy(app.config.DATABASE_URL);
  onTestFinished(() => proxy.close());
  const database = new Database({ DATABASE_URL: proxy.url }, { query_timeout: 100 });
  (await database.pool.connect()).release();

  proxy.stallConnections();

  await expect(runStatement(database)).rejects.toThrow(DatabaseUnavailableError);
  expect(database.pool.totalCount).toBe(0);
});

describe('runAfterCommit', () => {
  it('runs an effect once other connections see the changes', async () => {
    let rowCount;
    await app.database.runTransaction(async (transaction) => {
      transaction.runAfterCommit(async () => ({ rowCount } = await app.database.query('TABLE committed')));
      await transaction.query('CREATE TABLE committed AS SELECT 1 AS id');
    });
    expect(rowCount).toBe(1);
  });

  it('discards an effect on rollback', async () => {
    const effect = vi.fn();
    const result = app.database.runTransaction(async (transaction) => {
      transaction.runAfterCommit(effect);
      throw new Error('callback failed');
    });
    await expect(result).rejects.toThrow('callback failed');
    expect(effect).not.toHaveBeenCalled();
  });

  it('continues after an effect fails', async () => {
    const laterEffect = vi.fn();
    await app.database.runTransaction(async (transaction) => {
      transaction.runAfterCommit(() => Promise.reject(new Error('effect failed')));
      transaction.runAfterCommit(laterEffect);
    });
    expect(laterEffect).toHaveBeenCalledOnce();
  });
});
