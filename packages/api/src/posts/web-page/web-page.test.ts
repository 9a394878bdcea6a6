import { randomUUID } from 'node:crypto';
import Mustache from 'mustache';
import { expect, it } from 'vitest';
import { useFeedApp } from '../../../test/support/posts.ts';

const app = useFeedApp();

function getPage(post, query) {
  return app.http.get(`/posts/${post.id}/page`).query(query);
}

it("shows the post's text as HTML", async () => {
  const response = await getPage(await app.createPost({ text: '朝の抽選は320人' }));
  expect(response).toMatchObject({
    status: 200,
    type: 'text/html',
    text: expect.stringContaining('<p>朝の抽選は320人</p>'),
  });
});

it('links to the post in the app, in the requested language', async () => {
  const post = await app.createPost();
  const { text } = await getPage(post, { lang: 'ko' });
  expect(text).toContain(`<a href="${Mustache.escape(`rokuscope://posts/${post.id}`)}">앱에서 열기</a>`);
});

it("gives link previews the first photo's absolute URL", async () => {
  const photos = [await app.uploadPhoto(), await app.uploadPhoto()];
  const { text } = await getPage(await app.createPost({ photos })).set('Host', 'api.example.com');
  expect(text).toContain(`"og:image" content="${Mustache.escape(`http://api.example.com${photos[0]}`)}"`);
});

it('keeps markup and template tags in a post as text', async () => {
  const { text } = await getPage(await app.createPost({ text: '"><b>{{lang}}' }));
  expect(text).toContain('<p>&quot;&gt;&lt;b&gt;{{lang}}</p>');
});

it('omits the text of a hidden post', async () => {
  const post = await app.createPost({ text: '非公開の本文' });
  await app.database.query("UPDATE posts SET state = 'hidden' WHERE id = $1", [post.id]);
  expect((await getPage(post)).text).not.toContain('非公開の本文');
});

it('explains a missing post with status 404', async () => {
  const response = await getPage({ id: randomUUID() }, { lang: 'en' });
  expect(response).toMatchObject({ status: 404, text: expect.stringContaining('deleted or hidden') });
});

it('shows the numbers of a lottery', async () => {
  const post = await app.createPost({ tag: 'lottery', lottery: { drawnNumber: 148, entrantCount: 320 } });
  expect((await getPage(post)).text).toMatch(/抽選番号.*148.*参加人数.*320/s);
});
