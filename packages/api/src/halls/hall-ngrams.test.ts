import { expect, it } from 'vitest';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

async function searchAllPages(q, cursor) {
  const { body } = await app.http.get('/halls').query({ q, cursor });
  const ids = body.items.map(({ id }) => id);
  return body.nextCursor ? [...ids, ...(await searchAllPages(q, body.nextCursor))] : ids;
}

it('pages through the same halls as a scan after names and addresses change', async () => {
  await app.database.query(`UPDATE halls SET search_name = 'だいなむ' WHERE id LIKE 'hall\\_0%'`);
  await app.database.query(`UPDATE halls SET address = prefecture WHERE id LIKE 'hall\\_1%'`);
  const { rows } = await app.database.query(
    `SELECT id FROM halls WHERE search_text LIKE '%だいなむ%' ORDER BY address, id`,
  );

  expect(rows.length).toBeGreaterThan(100);
  expect(await searchAllPages('ダイナム')).toEqual(rows.map(({ id }) => id));
});
