import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { GUEST, useFeedApp } from '../../test/support/posts.ts';
import { connectSocket, waitForEvent } from '../../test/support/sockets.ts';

const app = useFeedApp();
let postId;
let replyId;

const deletePost = () => app.http.delete(`/posts/${postId}`).set(app.author.headers);
const deleteReply = () => app.http.delete(`/posts/${postId}/replies/${replyId}`).set(app.reader.headers);

beforeEach(async () => {
  postId = (await app.createPost()).id;
  replyId = (await app.sendReply({ id: postId })).body.id;
});

describe('content:removed', () => {
  it.each([
    ['deleted', deletePost],
    ['hidden', () => app.createReports({ postId }, 5)],
  ])('tells a guest that a post was %s', async (cause, removePost) => {
    const event = waitForEvent(await connectSocket(app), 'content:removed');
    await removePost();
    expect(await event).toEqual({ cause, postId });
  });

  it.each([
    ['deleted', deleteReply],
    ['hidden', () => app.createReports({ postId, replyId }, 5)],
  ])('tells a guest that a reply was %s', async (cause, removeReply) => {
    const event = waitForEvent(await connectSocket(app), 'content:removed');
    await removeReply();
    expect(await event).toEqual({ cause, postId, replyId });
  });
});

it('emits author:removed for a deleted account', async () => {
  const event = waitForEvent(await connectSocket(app), 'author:removed');
  await app.http.delete('/me').set(app.author.headers);
  expect(await event).toEqual({ authorId: app.author.id });
});

it.each([
  ['post', deletePost],
  ['reply', deleteReply],
])('lets a banned member delete their %s', async (_kind, deleteContent) => {
  await app.database.query('UPDATE users SET banned = true');
  expect((await deleteContent()).status).toBe(204);
});

describe('GET /posts/states', () => {
  const getStates = (postIds, viewer = GUEST) =>
    app.http
      .get('/posts/states')
      .query({ postIds: postIds.join(',') })
      .set(viewer.headers);

  it('returns only the posts that exist', async () => {
    expect((await getStates([postId, randomUUID()])).body.items).toEqual([{ id: postId, state: 'visible' }]);
  });

  it('returns a hidden post to its author only', async () => {
    await app.createReports({ postId }, 5);
    const responses = [await getStates([postId], app.author), await getStates([postId], app.reader)];
    expect(responses.map(({ body }) => body.items)).toEqual([[{ id: postId, state: 'hidden' }], []]);
  });

  it('refuses 101 ids', async () => {
    expect((await getStates(Array.from({ length: 101 }, () => randomUUID()))).status).toBe(400);
  });
});
