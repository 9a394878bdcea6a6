import { randomUUID } from 'node:crypto';
import { API_URL } from './environment.ts';
import { createMember } from './members.ts';

async function sendRequest(request, member, path, data) {
  const { token } = member ?? (await createMember(request));
  return request.post(API_URL + path, {
    headers: { Authorization: `Bearer ${token}` },
    data,
    failOnStatusCode: true,
  });
}

/** Posts as `member`, or as a new one. */
export async function createPost(request, fields, member) {
  return (await sendRequest(request, member, '/posts', { id: randomUUID(), tag: 'other', ...fields })).json();
}

/** Replies as `member`, or as a new one. */
export function createReply(request, { id }, text, member) {
  return sendRequest(request, member, `/posts/${id}/replies`, { id: randomUUID(), text });
}

export async function hidePost(request, post) {
  await reportPost(request, post);
  const moderator = await createMember(request, { role: 'moderator' });
  await sendRequest(request, moderator, '/moderation/hide', { postId: post.id });
}

export function reportPost(request, { id }) {
  return sendRequest(request, undefined, '/reports', { postId: id, reason: 'spam' });
}

/** Adds pictures of the sample posts to the open Compose screen. */
export async function addSamplePhotos({ page, request, tapButton }, photoCount) {
  const { items } = await (await request.get(`${API_URL}/posts?model=im-juggler-ex`)).json();
  const files = await Promise.all(
    items
      .at(-1)
      .photos.slice(0, photoCount)
      .map(async (url) => ({
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: await (await request.get(API_URL + url)).body(),
      })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton('compose.addPhotos');
  await (await fileChooser).setFiles(files);
}
