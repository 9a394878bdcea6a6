import { searchHalls } from '@rokuscope/shared';
import { expect, it } from 'vitest';
import { createHall } from '../../../test/support/halls.ts';
import { useTestApp } from '../../../test/support/test-app.ts';
import { hallDirectorySchema } from '../halls.schemas.ts';

const app = useTestApp();

function requestDirectory(version = '') {
  return app.http.get('/halls/directory').set('If-None-Match', `"${version}"`);
}

it('has every hall, in the documented format', async () => {
  const { body } = await requestDirectory();
  const { rowCount } = await app.database.query('SELECT FROM halls');
  expect(hallDirectorySchema.parse(body).halls).toHaveLength(rowCount);
});

it.each([
  ['gzip, br', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding %j with Content-Encoding %j', async (accepted, expected) => {
  const { headers } = await requestDirectory().set('Accept-Encoding', accepted).expect(200);
  expect(headers['content-encoding']).toBe(expected);
});

it('returns 304 for the current version', async () => {
  const { body } = await requestDirectory();
  expect((await requestDirectory(body.version)).status).toBe(304);
});

it('keeps its version after a write that changes nothing', async () => {
  const hall = await createHall(app);
  const { body } = await requestDirectory();
  await createHall(app, hall);
  expect((await requestDirectory(body.version)).status).toBe(304);
});

it('sends a closure to a client with the previous version', async () => {
  const { id } = await createHall(app);
  const { version } = (await requestDirectory()).body;
  await app.database.query('UPDATE halls SET is_closed = true WHERE id = $1', [id]);
  const { body } = await requestDirectory(version);
  expect(body.halls.find((hall) => hall.id === id).isClosed).toBe(true);
});

it('gives the app the results of GET /halls', async () => {
  const query = 'maruhan 新宿駅';
  const { body: directory } = await requestDirectory();
  const { body } = await app.http.get('/halls').query({ q: query });
  expect(searchHalls(directory.halls, { query })).toMatchObject(body.items);
});
