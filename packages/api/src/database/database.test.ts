import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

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
