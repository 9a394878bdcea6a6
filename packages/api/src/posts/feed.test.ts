import { describe, expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { useFeedApp } from '../../test/support/posts.ts';

const app = useFeedApp();

/** Inserts "<prefix>1" to "<prefix><postCount>", oldest first. */
function insertPosts(prefix, postCount) {
  return app.database.query(
    `INSERT INTO posts (id, author_id, text, search_text, tag, created_at)
     SELECT gen_random_uuid(), $1, $2 || number, $2 || number, 'other', now() FROM generate_series(1, $3::int) AS number`,
    [app.author.id, prefix, postCount],
  );
}

async function listAllTexts(query) {
  const { body } = await app.http.get('/posts').query(query);
  const texts = body.items.map(({ text }) => text);
  return body.nextCursor ? [...texts, ...(await listAllTexts({ ...query, cursor: body.nextCursor }))] : texts;
}

function createDescendingTexts(prefix, postCount) {
  return Array.from({ length: postCount }, (_, index) => `${prefix}${postCount - index}`);
}

describe('GET /posts', () => {
  it('pages through every post, newest first', async () => {
    await insertPosts('#', 45);
    expect(await listAllTexts({})).toEqual(createDescendingTexts('#', 45));
  });

  it('keeps the next page when a post is added', async () => {
    await insertPosts('#', 21);
    const { body } = await app.http.get('/posts');
    await app.createPost();
    expect(await app.listTexts({ cursor: body.nextCursor })).toEqual(['#1']);
  });

  it('combines the hall, model and tag filters', async () => {
    const { id: hallId } = await createHall(app);
    const fields = { hallId, modelId: 'my-juggler-v', tag: 'lottery' };
    for (const change of [{ text: 'Match' }, { hallId: null }, { modelId: null }, { tag: 'status' }])
      await app.createPost({ ...fields, ...change });
    expect(await app.listTexts({ hall: hallId, model: 'my-juggler-v', tag: 'lottery' })).toEqual(['Match']);
  });

  it.each([
    { cursor: 'x' },
    { cursor: '9'.repeat(19) },
    { q: '\0' },
    { q: 'あ'.repeat(61) },
    { tag: 'unknown' },
  ])('returns 400 for %j', async (query) => {
    expect((await app.http.get('/posts').query(query)).status).toBe(400);
  });
});

it("GET /me/posts lists the member's own posts", async () => {
  const post = await app.createPost();
  await app.createPost({}, app.reader);
  expect((await app.http.get('/me/posts').set(app.author.headers)).body.items).toEqual([post]);
});

it('pages through matches on both sides of the recent rows', async () => {
  await insertPosts('満席a', 30);
  await insertPosts('#', 10_000);
  await insertPosts('満席b', 30);
  expect(await listAllTexts({ q: '満席' })).toEqual([
    ...createDescendingTexts('満席b', 30),
    ...createDescendingTexts('満席a', 30),
  ]);
});

describe('the halls filter', () => {
  /** Creates one post per text at three halls in turn, and returns a filter for the first two halls. */
  async function createHallPosts(texts) {
    const halls = [await createHall(app), await createHall(app), await createHall(app)];
    for (const [index, text] of texts.entries()) await app.createPost({ text, hallId: halls[index % 3].id });
    return { halls: `${halls[0].id},${halls[1].id}` };
  }

  it('merges the posts of the listed halls, newest first', async () => {
    expect(await app.listTexts(await createHallPosts(['a', 'b', 'c', 'd']))).toEqual(['d', 'b', 'a']);
  });

  it('narrows a search', async () => {
    const filter = await createHallPosts(['満席 1', '空席', '満席 2']);
    expect(await app.listTexts({ ...filter, q: '満席' })).toEqual(['満席 1']);
  });
});
