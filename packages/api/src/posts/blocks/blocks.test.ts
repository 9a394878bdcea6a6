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

it("omits a blocked author's replies from replyCount, for the blocker only", async () => {
  const post = await app.createPost({}, app.reader);
  await app.sendReply(post, {}, app.author);
  await app.sendReply(post, {}, app.reader);
  await blockUser(app.author.id);
  const posts = [await app.getPost(post, app.reader), await app.getPost(post)];
  expect(posts.map(({ replyCount }) => replyCount)).toEqual([1, 2]);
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

it.each([
  ['an unknown user', () => randomUUID()],
  ['the caller', () => app.reader.id],
])('returns 404 when userId is %s', async (_, getUserId) => {
  expect((await blockUser(getUserId())).status).toBe(404);
});
