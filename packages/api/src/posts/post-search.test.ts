import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createHall } from '../../test/support/halls.ts';
import { createMember } from '../../test/support/members.ts';
import { sendPost } from '../../test/support/posts.ts';
import { useTestApp } from '../../test/support/test-app.ts';

/** Filler posts have sequences above this, so they stay newer than every post that a test creates. */
const FILLER_SEQUENCE_OFFSET = 1_000_000;

const app = useTestApp();
let author;

async function createPost(overrides) {
  return (await sendPost(app, author, overrides).expect(201)).body;
}

async function searchPosts(query) {
  const { body } = await app.http.get('/posts').query(query).expect(200);
  return body.items.map(({ text }) => text);
}

// A search scans only the newest 10,000 posts, so behind that many fillers only the index can find a match.
describe.each([0, 10_000])('q with %i newer posts', (fillerCount) => {
  beforeAll(async () => {
    author = await createMember(app);
    await app.database.query('DELETE FROM posts');
    await app.database.query(
      `INSERT INTO posts (sequence, id, author_id, text, search_text, tag, created_at) OVERRIDING SYSTEM VALUE
       SELECT $1 + number, gen_random_uuid(), $2, '#', '#', 'other', now() FROM generate_series(1, $3::int) AS number`,
      [FILLER_SEQUENCE_OFFSET, author.id, fillerCount],
    );
  });

  beforeEach(async () => {
    await app.database.query('DELETE FROM posts WHERE sequence <= $1', [FILLER_SEQUENCE_OFFSET]);
  });

  it("matches the attached hall's name and a mention, newest first", async () => {
    const { id: hallId } = await createHall(app, { name: 'パーラー月光' });
    await createPost({ text: 'Attached', hallId });
    await createPost({ text: 'Unrelated' });
    await createPost({ text: 'パーラー月光に来た' });
    expect(await searchPosts({ q: 'パーラー月光' })).toEqual(['パーラー月光に来た', 'Attached']);
  });

  it.each(['キングハナハナ', 'きんはな', 'KING'])('matches the attached model by %s', async (q) => {
    await createPost({ text: 'Attached', modelId: 'king-hanahana' });
    await createPost({ modelId: 'my-juggler-v' });
    expect(await searchPosts({ q })).toEqual(['Attached']);
  });

  it("matches a hall's new name after a rename", async () => {
    const { id } = await createHall(app);
    await createPost({ hallId: id });
    await createHall(app, { id, name: 'パーラー流星' });
    expect(await searchPosts({ q: '流星' })).toHaveLength(1);
  });

  it("does not match a deleted hall's name", async () => {
    const { id } = await createHall(app, { name: 'パーラー彗星' });
    await createPost({ hallId: id });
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
    await createPost({ text });
    await createPost({ text: otherText });
    expect(await searchPosts({ q })).toEqual([text]);
  });

  it('requires every term, each in any field', async () => {
    await createPost({ text: '満席', modelId: 'king-hanahana' });
    await createPost({ text: '空席', modelId: 'king-hanahana' });
    await createPost({ text: '満席です' });
    expect(await searchPosts({ q: 'キンハナ　満席' })).toEqual(['満席']);
  });

  it('matches several terms in the attached model', async () => {
    await createPost({ text: 'Attached', modelId: 'king-hanahana' });
    expect(await searchPosts({ q: 'キング ハナハナ' })).toEqual(['Attached']);
  });

  it("does not match a term that spans the text and the hall's name", async () => {
    const { id: hallId } = await createHall(app, { name: '月光' });
    await createPost({ text: '満', hallId });
    expect(await searchPosts({ q: '満月' })).toEqual([]);
  });

  it('combines with the tag filter', async () => {
    await createPost({ text: '満席', tag: 'status' });
    await createPost({ text: '満席です' });
    expect(await searchPosts({ q: '満席', tag: 'status' })).toEqual(['満席']);
  });

  it('omits a hidden post', async () => {
    const { id } = await createPost({ text: '満席' });
    await app.database.query("UPDATE posts SET state = 'hidden' WHERE id = $1", [id]);
    expect(await searchPosts({ q: '満席' })).toEqual([]);
  });

  it('finds nothing when q has only separators', async () => {
    await createPost();
    expect(await searchPosts({ q: '・' })).toEqual([]);
  });
});
