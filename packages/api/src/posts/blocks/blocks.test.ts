import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useFeedApp } from '../../../test/support/posts.ts';

const app = useFeedApp();

function blockUser(userId) {
  return app.http.put(`/me/blocks/${userId}`).set(app.reader.headers);
}

it("omits a blocked author's posts for the blocker only", async () => {
  await app.createPost();
  await blockUser(app.author.id);
  expect([await app.listTexts({}, app.reader), await app.listTexts()]).toEqual([[], ['Text']]);
});

it("omits a blocked author's replies", async () => {
  const post = await app.createPost({}, app.reader);
  await app.sendReply(post, {}, app.author);
  await blockUser(app.author.id);
  expect(await app.listReplies(post, app.reader)).toEqual([]);
});

it('lists a user once after a repeated block', async () => {
  await blockUser(app.author.id);
  await blockUser(app.author.id).expect(204);
  const { body } = await app.http.get('/me/blocks').set(app.reader.headers);
  expect(body.items).toEqual([{ id: app.author.id, displayName: 'Author' }]);
});

it('restores the posts after an unblock', async () => {
  await app.createPost();
  await blockUser(app.author.id);
  await app.http.delete(`/me/blocks/${app.author.id}`).set(app.reader.headers);
  expect(await app.listTexts({}, app.reader)).toEqual(['Text']);
});

it('returns 404 unless userId is another user', async () => {
  expect([(await blockUser(randomUUID())).status, (await blockUser(app.reader.id)).status]).toEqual([
    404, 404,
  ]);
});
