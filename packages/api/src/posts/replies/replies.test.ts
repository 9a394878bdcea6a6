import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.ts';
import { useFeedApp } from '../../../test/support/posts.ts';
import { connectSocket, waitForEvent } from '../../../test/support/sockets.ts';

const app = useFeedApp();

it('pages through replies, oldest first', async () => {
  const post = await app.createPost();
  const texts = Array.from({ length: 22 }, (_, index) => `#${index}`);
  for (const text of texts) await app.sendReply(post, { text });
  const { body: firstPage } = await app.http.get(`/posts/${post.id}/replies`);
  const { body: secondPage } = await app.http
    .get(`/posts/${post.id}/replies`)
    .query({ cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ text }) => text)).toEqual(texts);
});

it('counts concurrent replies', async () => {
  const post = await app.createPost();
  await Promise.all(Array.from({ length: 8 }, () => app.sendReply(post)));
  expect((await app.getPost(post)).replyCount).toBe(8);
});

it('stores one reply for a repeated request', async () => {
  const post = await app.createPost();
  const id = randomUUID();
  await app.sendReply(post, { id }).expect(201);
  await app.sendReply(post, { id }).expect(201);
  expect(await app.listReplies(post)).toHaveLength(1);
});

it("returns already_published for the id of another member's reply", async () => {
  const post = await app.createPost();
  const { body } = await app.sendReply(post);
  expect((await app.sendReply(post, { id: body.id }, app.author)).body.code).toBe('already_published');
});

it.each([
  ['501 characters', 'あ'.repeat(501)],
  ['only invisible characters', '\u200b\u2060\u3164'],
])('rejects a text of %s', async (_, text) => {
  expect((await app.sendReply(await app.createPost(), { text })).status).toBe(400);
});

it('subtracts a deleted reply from replyCount', async () => {
  const post = await app.createPost();
  const { body } = await app.sendReply(post);
  await app.http.delete(`/posts/${post.id}/replies/${body.id}`).set(app.reader.headers).expect(204);
  expect((await app.getPost(post)).replyCount).toBe(0);
});

it("keeps another member's reply", async () => {
  const post = await app.createPost();
  const { body } = await app.sendReply(post);
  await app.http.delete(`/posts/${post.id}/replies/${body.id}`).set(app.author.headers).expect(404);
  expect(await app.listReplies(post)).toHaveLength(1);
});

it("sends the post's author a push message", async () => {
  const post = await app.createPost();
  const message = waitForEvent(await connectSocket(app, app.author), 'push');
  const { body: reply } = await app.sendReply(post);
  expect(await message).toEqual({ type: 'newReply', postId: post.id, replyId: reply.id });
});

it("sends no push message for a blocked member's reply", async () => {
  const [firstPost, secondPost] = [await app.createPost(), await app.createPost()];
  await app.http.put(`/me/blocks/${app.reader.id}`).set(app.author.headers);
  const firstMessage = waitForEvent(await connectSocket(app, app.author), 'push');
  await app.sendReply(firstPost, {}, app.reader);
  await app.sendReply(secondPost, {}, await createMember(app));
  expect((await firstMessage).postId).toBe(secondPost.id);
});
