import { expect, it } from 'vitest';
import { useFeedApp } from '../../test/support/posts.ts';

const app = useFeedApp();

async function getCacheControl(path) {
  return (await app.http.get(path).set(app.author.headers).expect(200)).headers['cache-control'];
}

it.each(['/me', '/halls/nearby?lat=35&lng=139', '/halls/directory'])(
  'forbids storing the response of %s',
  async (path) => {
    expect(await getCacheControl(path)).toBe('no-store');
  },
);

it("keeps a route's own Cache-Control", async () => {
  expect(await getCacheControl(await app.uploadPhoto())).toBe('private');
});
