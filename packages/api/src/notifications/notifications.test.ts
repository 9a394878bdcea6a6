import { beforeEach, describe, expect, it } from 'vitest';
import { checkIn, createMission } from '../../test/support/cards.ts';
import { createHall } from '../../test/support/halls.ts';
import { useFeedApp } from '../../test/support/posts.ts';

const app = useFeedApp();
let post;
let reply;

async function getPage(member = app.author, query = {}) {
  return (await app.http.get('/me/notifications').query(query).set(member.headers).expect(200)).body;
}

const listNotifications = async (member) => (await getPage(member)).items;
const listReadStates = async () => (await listNotifications()).map(({ isRead }) => isRead);
const markRead = (lastReadId, member = app.author) =>
  app.http.post('/me/notifications/read').set(member.headers).send({ lastReadId }).expect(204);

beforeEach(async () => {
  post = await app.createPost();
  reply = (await app.sendReply(post).expect(201)).body;
});

it("stores a reply for the post's author", async () => {
  expect(await listNotifications()).toMatchObject([
    {
      message: { type: 'newReply', postId: post.id, replyId: reply.id },
      reply: { authorId: app.reader.id, authorName: 'Reader', text: 'Reply' },
      isRead: false,
    },
  ]);
});

it("shows no member another's notifications", async () => {
  expect(await listNotifications(app.reader)).toEqual([]);
});

it('stores nothing for a repeated request', async () => {
  await app.sendReply(post, { id: reply.id }).expect(201);
  expect(await listNotifications()).toHaveLength(1);
});

it("stores nothing for the author's own reply", async () => {
  await app.sendReply(post, {}, app.author).expect(201);
  expect(await listNotifications()).toHaveLength(1);
});

it('stores a completed mission', async () => {
  const hall = await createHall(app);
  const { id: missionId, title } = await createMission(app, { kind: 'visit', hallId: hall.id, target: 1 });
  await checkIn(app, app.reader, hall).expect(201);
  expect(await listNotifications(app.reader)).toMatchObject([
    { message: { type: 'missionDone', missionId, title }, reply: null },
  ]);
});

it('lists the oldest notification on the last page', async () => {
  for (let index = 0; index < 20; index += 1) await app.sendReply(post);
  const { nextCursor } = await getPage();
  expect(await getPage(app.author, { cursor: nextCursor })).toMatchObject({
    items: [{ message: { replyId: reply.id } }],
    nextCursor: null,
  });
});

it.each([
  ['its author is blocked', () => app.http.put(`/me/blocks/${app.reader.id}`).set(app.author.headers)],
  ['it is hidden', () => app.createReports({ postId: post.id, replyId: reply.id }, 5)],
  ['it is deleted', () => app.http.delete(`/posts/${post.id}/replies/${reply.id}`).set(app.reader.headers)],
  ['its post is deleted', () => app.http.delete(`/posts/${post.id}`).set(app.author.headers)],
  ["its author's account is deleted", () => app.http.delete('/me').set(app.reader.headers)],
])('omits a reply once %s', async (_condition, removeReply) => {
  await removeReply();
  expect(await listNotifications()).toEqual([]);
});

describe('the read marker', () => {
  it('leaves a newer notification unread', async () => {
    const [{ id }] = await listNotifications();
    await app.sendReply(post);
    await markRead(id);
    expect(await listReadStates()).toEqual([false, true]);
  });

  it('does not move back', async () => {
    await app.sendReply(post);
    for (const { id } of await listNotifications()) await markRead(id);
    expect(await listReadStates()).toEqual([true, true]);
  });

  it('does not cover notifications that do not exist yet', async () => {
    await markRead('999999999');
    await app.sendReply(post);
    expect(await listReadStates()).toEqual([false, true]);
  });
});
