import { describe, expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

async function listAllMarkers(cursor) {
  const { body } = await app.http.get('/halls/markers').query({ cursor }).expect(200);
  return body.nextCursor ? [...body.items, ...(await listAllMarkers(body.nextCursor))] : body.items;
}

async function getVersion() {
  return (await app.http.get('/halls/markers/version').expect(200)).body.version;
}

describe('GET /halls/markers', () => {
  it('limits a page to 1,000 markers', async () => {
    expect((await app.http.get('/halls/markers')).body.items).toHaveLength(1000);
  });

  it('pages through the position of every open hall', async () => {
    const { rows } = await app.database.query(
      'SELECT id, lat, lng FROM halls WHERE NOT is_closed ORDER BY id',
    );
    expect(await listAllMarkers()).toEqual(rows);
  });

  it('omits a closed hall', async () => {
    const { id } = await createHall(app);
    await app.database.query('UPDATE halls SET is_closed = true WHERE id = $1', [id]);
    expect((await listAllMarkers()).map((marker) => marker.id)).not.toContain(id);
  });
});

describe('GET /halls/markers/version', () => {
  it('changes when a hall is added', async () => {
    const previousVersion = await getVersion();
    await createHall(app);
    expect(await getVersion()).not.toBe(previousVersion);
  });

  it.each([
    ['moved', 'UPDATE halls SET lng = 140 WHERE id = $1'],
    ['closed', 'UPDATE halls SET is_closed = true WHERE id = $1'],
    ['deleted', 'DELETE FROM halls WHERE id = $1'],
  ])('changes when a hall is %s', async (_change, sql) => {
    const { id } = await createHall(app);
    const previousVersion = await getVersion();
    await app.database.query(sql, [id]);
    expect(await getVersion()).not.toBe(previousVersion);
  });

  it('changes when an earlier transaction commits after a later one', async () => {
    const { id } = await createHall(app);
    const versionBeforeCommit = await app.database.runTransaction(async (transaction) => {
      await createHall(app);
      await transaction.query('UPDATE halls SET lng = 140 WHERE id = $1', [id]);
      return getVersion();
    });
    expect(await getVersion()).not.toBe(versionBeforeCommit);
  });

  it('stays the same when an import changes no marker', async () => {
    const hall = await createHall(app);
    const previousVersion = await getVersion();
    await createHall(app, { ...hall, slotCount: 300 });
    expect(await getVersion()).toBe(previousVersion);
  });
});
