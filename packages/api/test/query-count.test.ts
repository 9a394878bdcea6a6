import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, expect, it, vi } from 'vitest';
import { checkIn, createMission, createPack } from './support/cards.ts';
import { createHall } from './support/halls.ts';
import { createMember } from './support/members.ts';
import { useFeedApp } from './support/posts.ts';
import { buildChange, buildSession } from './support/sync.ts';

const ADDED_ITEM_COUNT = 5;
const HALL_NAME = 'querycount';

const app = useFeedApp();
let viewer;

beforeEach(async () => {
  viewer = await createMember(app, { role: 'moderator' });
  await app.database.query('DELETE FROM halls WHERE name = $1', [HALL_NAME]);
});

async function listItems(path, key = 'items') {
  return (await app.http.get(path).set(viewer.headers).expect(200)).body[key];
}

async function syncSessions(changes) {
  return (await app.http.post('/sessions/sync').set(viewer.headers).send({ cursor: 0, changes }).expect(200))
    .body;
}

async function createDetailedPost(author) {
  const details = {
    hallId: (await createHall(app)).id,
    modelId: 'my-juggler-v',
    photos: [await app.uploadPhoto(author)],
  };
  return app.createPost(details, author);
}

const addPost = async () => createDetailedPost(await createMember(app));
const addHall = () => createHall(app, { name: HALL_NAME });

/** Each case returns a function that sends the request and returns its items, and one that adds an item. */
const CASES = {
  'the feed': () => [() => listItems('/posts'), addPost],
  'a feed search': () => [() => listItems('/posts?q=text'), addPost],
  'own posts': () => [() => listItems('/me/posts'), () => createDetailedPost(viewer)],
  replies: async () => {
    const post = await app.createPost();
    return [
      () => listItems(`/posts/${post.id}/replies`),
      async () => app.sendReply(post, {}, await createMember(app)),
    ];
  },
  notifications: async () => {
    const post = await app.createPost({}, viewer);
    return [
      () => listItems('/me/notifications'),
      async () => app.sendReply(post, {}, await createMember(app)),
    ];
  },
  'blocked users': () => [
    () => listItems('/me/blocks'),
    async () => app.http.put(`/me/blocks/${(await createMember(app)).id}`).set(viewer.headers),
  ],
  'reported content': () => [
    () => listItems('/moderation/reports'),
    async () => app.sendReport({ postId: (await addPost()).id }),
  ],
  'AI reports': () => [
    () => listItems('/ai/reports'),
    () => app.http.post('/ai/reports').send({ task: 'calm', reason: 'other', text: randomUUID() }),
  ],
  'a hall search': () => [() => listItems(`/halls?q=${HALL_NAME}`), addHall],
  'nearby halls': () => [() => listItems(`/halls/nearby?lat=35&lng=139&q=${HALL_NAME}`), addHall],
  'hall suggestions': () => [
    () => listItems('/moderation/hall-suggestions'),
    async () =>
      app.http
        .post('/hall-suggestions')
        .set(viewer.headers)
        .send({ kind: 'closure', hallId: (await addHall()).id, isClosed: true }),
  ],
  'check-ins': () => [() => listItems('/checkins/today'), async () => checkIn(app, viewer, await addHall())],
  missions: () => [() => listItems('/missions'), () => createMission(app)],
  'the card collection': () => [() => listItems('/cards', 'packs'), () => createPack(app)],
  'a sync download': () => [
    async () => (await syncSessions([])).items,
    () => syncSessions([buildChange(buildSession())]),
  ],
  'a sync upload': () => {
    let changeCount = 0;
    const buildChanges = () => Array.from({ length: changeCount }, () => buildChange(buildSession()));
    return [async () => (await syncSessions(buildChanges())).upload.accepted, () => (changeCount += 1)];
  },
};

/** Counts named statements, which excludes the socket relay's background queries. */
async function measureRequest(sendRequest) {
  // The first request may also load the model catalogue or the hall directory.
  await sendRequest();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const items = await sendRequest();
  const queryCount = querySpy.mock.calls.filter(([statement]) => statement.name).length;
  querySpy.mockRestore();
  return { itemCount: items.length, queryCount };
}

it.each(Object.entries(CASES))(
  'keeps the query count of %s constant as items are added',
  async (_name, createCase) => {
    const [sendRequest, addItem] = await createCase();
    await addItem();
    const { itemCount, queryCount } = await measureRequest(sendRequest);

    for (let index = 0; index < ADDED_ITEM_COUNT; index += 1) await addItem();

    expect(queryCount).toBeGreaterThan(0);
    expect(await measureRequest(sendRequest)).toEqual({
      itemCount: itemCount + ADDED_ITEM_COUNT,
      queryCount,
    });
  },
);
