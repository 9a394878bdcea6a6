import { expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { useFeedApp } from '../../test/support/posts.ts';

const app = useFeedApp();

it('queues a post whose author was blocked from it', async () => {
  const post = await app.createPost();
  const moderator = await createMember(app, { role: 'moderator' });

  await app.createReports({ postId: post.id, reason: 'authorBlocked' }, 1);

  const { body } = await app.http.get('/moderation/reports').set(moderator.headers);
  expect(body.items).toMatchObject([
    { postId: post.id, reasons: [{ reason: 'authorBlocked', reportCount: 1 }] },
  ]);
});

it('does not hide a post after five blocks', async () => {
  const post = await app.createPost();

  await app.createReports({ postId: post.id, reason: 'authorBlocked' }, 5);

  expect(await app.listTexts()).toEqual([post.text]);
});
