import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach } from 'vitest';
import { createMember } from './members.ts';
import { useTestApp } from './test-app.ts';

export const GUEST = { headers: {} };

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

export function sendPost(app, member, overrides) {
  return app.http
    .post('/posts')
    .set(member.headers)
    .send({ id: randomUUID(), text: 'Text', tag: 'other', ...overrides });
}

/** A test application with request helpers. Each test starts with no posts and a new `author` and `reader`. */
export function useFeedApp(environment) {
  const app = useTestApp(environment);

  beforeEach(async () => {
    await app.database.query('DELETE FROM posts');
    Object.assign(app, {
      author: await createMember(app, { displayName: 'Author' }),
      reader: await createMember(app, { displayName: 'Reader' }),
    });
  });

  return Object.assign(app, {
    sendPost: (overrides, member = app.author) => sendPost(app, member, overrides),
    createPost: async (overrides, member) => (await app.sendPost(overrides, member).expect(201)).body,
    getPost: async (post, viewer = GUEST) =>
      (await app.http.get(`/posts/${post.id}`).set(viewer.headers)).body,
    listTexts: async (query, viewer = GUEST) =>
      (
        await app.http
          .get('/posts')
          .query(query ?? {})
          .set(viewer.headers)
          .expect(200)
      ).body.items.map(({ text }) => text),
    sendReply: (post, overrides, member = app.reader) =>
      app.http
        .post(`/posts/${post.id}/replies`)
        .set(member.headers)
        .send({ id: randomUUID(), text: 'Reply', ...overrides }),
    listReplies: async (post, viewer = GUEST) =>
      (await app.http.get(`/posts/${post.id}/replies`).set(viewer.headers)).body.items,
    sendFile: (buffer, member = app.author) =>
      app.http.post('/media').set(member.headers).attach('file', buffer, 'photo.jpg'),
    uploadPhoto: async (member) =>
      (await app.sendFile(await createImage().jpeg().toBuffer(), member).expect(201)).body.url,
    listMediaFiles: async (url) =>
      (await readdir(app.config.MEDIA_DIRECTORY, { recursive: true })).filter((path) =>
        path.includes(url.split('/').at(-1)),
      ),
    sendReport: (target, member = app.reader) =>
      app.http
        .post('/reports')
        .set(member.headers)
        .send({ reason: 'spam', ...target }),
    /** Reports `target` concurrently, as `reportCount` new members. */
    createReports: (target, reportCount) =>
      Promise.all(
        Array.from({ length: reportCount }, async () =>
          app.sendReport(target, await createMember(app)).expect(204),
        ),
      ),
  });
}
