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

// With 1,000 newer posts, only the index can find a match.
describe.each([0, 1000])('q with %i newer posts', (newerPostCount) => {
  async function searchPosts(query) {
    await insertPosts('#', newerPostCount);
    return app.listTexts(query);
  }

  it("matches the attached hall's name and a mention, newest first", async () => {
    const { id: hallId } = await createHall(app, { name: 'パーラー月光' });
    await app.createPost({ text: 'Attached', hallId });
    await app.createPost({ text: 'Unrelated' });
    await app.createPost({ text: 'パーラー月光に来た' });
    expect(await searchPosts({ q: 'パーラー月光' })).toEqual(['パーラー月光に来た', 'Attached']);
  });

  it.each(['キングハナハナ', 'きんはな', 'KING'])('matches the attached model by %s', async (q) => {
    await app.createPost({ text: 'Attached', modelId: 'king-hanahana' });
    await app.createPost({ modelId: 'my-juggler-v' });
    expect(await searchPosts({ q })).toEqual(['Attached']);
  });

  it("matches a hall's new name after a rename", async () => {
    const { id } = await createHall(app);
    await app.createPost({ hallId: id });
    await createHall(app, { id, name: 'パーラー流星' });
    expect(await searchPosts({ q: '流星' })).toHaveLength(1);
  });

  it("does not match a deleted hall's name", async () => {
    const { id } = await createHall(app, { name: 'パーラー彗星' });
    await app.createPost({ hallId: id });
    await app.database.query('DELETE FROM halls WHERE id = $1', [id]);
    expect(await searchPosts({ q: '彗星' })).toEqual([]);
  });

  it.each([
    ['ぶどう', 'ブドウ良好', 'ふどう'],
    ['ﾌﾞﾄﾞｳ', 'ぶどう良好', 'ぶど'],
    ['ｒｅｇ', 'REG先行', 'BIG先行'],
    ['虹', '虹トロフィー', '金トロフィー'],
    ['🎰', '実戦🎰', '実戦🎲'],
    ['%', '機械割105%', '機械割105'],
    ['a_c', 'a_c', 'abc'],
    ['\\', 'a\\b', 'ab'],
    ['!&|(*"', 'a!&|(*"b', 'ab'],
    ['あいう', 'あいう', 'あい、いう'],
  ])('finds %s in "%s" and not in "%s"', async (q, text, otherText) => {
    await app.createPost({ text });
    await app.createPost({ text: otherText });
    expect(await searchPosts({ q })).toEqual([text]);
  });

  it('requires every term, each in any field', async () => {
    await app.createPost({ text: '満席', modelId: 'king-hanahana' });
    await app.createPost({ text: '空席', modelId: 'king-hanahana' });
    await app.createPost({ text: '満席です' });
    expect(await searchPosts({ q: 'キンハナ　満席' })).toEqual(['満席']);
  });

  it('matches several terms in the attached model', async () => {
    await app.createPost({ text: 'Attached', modelId: 'king-hanahana' });
    expect(await searchPosts({ q: 'キング ハナハナ' })).toEqual(['Attached']);
  });

  it("does not match a term that spans the text and the hall's name", async () => {
    const { id: hallId } = await createHall(app, { name: '月光' });
    await app.createPost({ text: '満', hallId });
    expect(await searchPosts({ q: '満月' })).toEqual([]);
  });

  it('combines with the tag filter', async () => {
    await app.createPost({ text: '満席', tag: 'status' });
    await app.createPost({ text: '満席です' });
    expect(await searchPosts({ q: '満席', tag: 'status' })).toEqual(['満席']);
  });

  it('omits a hidden post', async () => {
    const { id: postId } = await app.createPost({ text: '満席' });
    await app.createReports({ postId }, 5);
    expect(await searchPosts({ q: '満席' })).toEqual([]);
  });

  it('finds nothing when q has only separators', async () => {
    await app.createPost();
    expect(await searchPosts({ q: '・' })).toEqual([]);
  });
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
