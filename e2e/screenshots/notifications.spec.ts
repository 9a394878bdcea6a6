import { queryDatabase } from '../support/database.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { createMember } from '../support/members.ts';
import { createPost, createReply } from '../support/posts.ts';

const POST_TEXT = 'この番号でもジャグラーには座れました。';
const DECISION = { type: 'suggestionDecided', suggestionId: '1', hallId: null };

test.afterEach(() => queryDatabase('DELETE FROM posts WHERE text = $1', [POST_TEXT]));

async function insertReadNotifications(member) {
  const [mission] = await queryDatabase('SELECT id AS "missionId", title FROM missions ORDER BY id LIMIT 1');
  const messages = [
    { ...DECISION, decision: 'rejected', hallName: 'サンプルホール池袋' },
    { ...DECISION, decision: 'approved', hallName: 'サンプルホール新宿' },
    { type: 'missionDone', ...mission },
  ];
  await queryDatabase(
    `WITH inserted AS (
       INSERT INTO notifications (user_id, message, created_at, expires_at)
       SELECT $1, jsonb_array_elements($2), now() - interval '5 hours', now() + interval '1 day' RETURNING id
     )
     UPDATE users SET last_read_notification_id = (SELECT max(id) FROM inserted) WHERE id = $1`,
    [member.id, JSON.stringify(messages)],
  );
}

test('inbox', async ({ page, context, request, t, signIn, openApp, tapButton, captureScreen }) => {
  const member = await signIn({ displayName: '朝イチ派' });
  const lottery = { drawnNumber: 148, entrantCount: 320 };
  const post = await createPost(
    request,
    { text: POST_TEXT, tag: 'lottery', lottery, hallId: 'sample_shinjuku' },
    member,
  );
  await insertReadNotifications(member);
  for (const [displayName, text] of [
    ['はなはな', '何時ごろから並びましたか？明日行こうと思っているので、参考にさせてください。'],
    ['ぶどう係', '思ったより多いですね。'],
  ])
    await createReply(request, post, text, await createMember(request, { displayName }));

  await openApp('/feed');
  await expect(page.getByText(POST_TEXT)).toBeVisible();
  await captureScreen('inbox-unread-mark');
  await tapButton('notifications.title');
  await expect(page.getByText(t('notifications.replyFrom', { name: 'ぶどう係' }))).toBeVisible();
  await captureScreen('inbox-list');
  await tapButton('notifications.replyFrom', { name: 'ぶどう係' });
  await expect(page.getByTestId('reply-highlight')).toBeInViewport();
  await captureScreen('inbox-reply');
  await tapButton('common.back');
  await context.setOffline(true);
  await captureScreen('inbox-offline');
});

test('inbox while loading, after a failure and when empty', async ({
  page,
  t,
  signIn,
  openApp,
  tapButton,
  captureScreen,
}) => {
  await signIn();
  await page.route(`${API_URL}/me/notifications`, () => {});
  await openApp('/inbox');
  await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
  await captureScreen('inbox-loading');

  await page.route(`${API_URL}/me/notifications`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('inbox-error');

  await page.unrouteAll();
  await tapButton('common.retry');
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen('inbox-empty');
});
