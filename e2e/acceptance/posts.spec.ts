import { queryDatabase } from '../support/database.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { addSamplePhotos, createPost, createReply, hidePost, reportPost } from '../support/posts.ts';

test.afterEach(async () => {
  await queryDatabase("DELETE FROM posts WHERE text LIKE 'Feed test:%'");
  await queryDatabase("DELETE FROM halls WHERE id = 'feed_test'");
});

test('check 5: a search for a hall lists only matching posts, newest first', async ({
  page,
  request,
  t,
  openApp,
}) => {
  const [hall] = await queryDatabase(
    `INSERT INTO halls (id, name, search_name, prefecture, address, lat, lng)
     VALUES ('feed_test', 'テストホール月光', 'てすとほーる月光', '北海道', '北海道', 44, 143) RETURNING id, name`,
  );
  await createPost(request, { text: 'Feed test: attached', hallId: hall.id });
  await createPost(request, { text: 'Feed test: another hall', hallId: 'sample_ikebukuro' });
  await createPost(request, { text: `Feed test: ${hall.name}は満席` });

  await openApp('/feed');
  await expect(page.getByText('Feed test: another hall')).toBeVisible();
  await page.getByRole('searchbox', { name: t('feed.search') }).fill(hall.name);

  await expect(page.getByTestId('post-row')).toHaveCount(2);
  // Compares y coordinates, because FlashList recycles rows and their DOM order is arbitrary.
  const [newer, older] = await Promise.all(
    ['は満席', 'Feed test: attached'].map((text) => page.getByText(text).boundingBox()),
  );
  expect(newer.y).toBeLessThan(older.y);
});

test('check 6: Compose asks a guest to sign in', async ({ page, t, openApp, tapButton }) => {
  await openApp('/feed');
  await tapButton('feed.compose');
  await expect(page.getByRole('textbox', { name: t('account.email') })).toBeVisible();
});

test('check 7: a post sent offline is a draft that can be published after reconnecting', async ({
  page,
  context,
  t,
  signIn,
  openApp,
  tapButton,
}) => {
  const text = 'Feed test: written offline';
  await signIn();
  await openApp('/feed');
  await tapButton('feed.compose');
  await context.setOffline(true);
  await expect(page.getByText(t('compose.offlineNotice'))).toBeVisible();
  await page.getByRole('textbox', { name: t('compose.text') }).fill(text);
  await tapButton('compose.publish');
  await expect(page.getByText(t('compose.savedAsDraft'))).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await tapButton('compose.drafts');
  await page.getByRole('button', { name: text }).click();
  await tapButton('compose.publish');
  await expect(page.getByText(t('compose.noDraftsTitle'))).toBeVisible();
  await tapButton('common.back');
  await expect(page.getByTestId('post-row').filter({ hasText: text })).toBeVisible();
});

test('a post whose response is lost is reported as published, with its photos', async ({
  page,
  request,
  t,
  signIn,
  openApp,
  tapButton,
}) => {
  const member = await signIn();
  await openApp('/feed');
  await tapButton('feed.compose');
  await page.getByRole('textbox', { name: t('compose.text') }).fill('Feed test: photos');
  await addSamplePhotos({ page, request, tapButton }, 2);
  await page.route(`${API_URL}/posts`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton('compose.publish');

  await expect(page.getByText(t('compose.published'), { exact: true })).toBeVisible();
  await expect(
    page.getByTestId('post-row').filter({ hasText: 'Feed test: photos' }).locator('img'),
  ).toHaveCount(2);
  expect(await queryDatabase('SELECT id FROM posts WHERE author_id = $1', [member.id])).toHaveLength(1);
});

test("another member's post reaches a guest as a pill", async ({ page, request, t, openApp, tapButton }) => {
  await openApp('/feed');
  await expect(page.getByTestId('post-row').first()).toBeVisible();
  const { text } = await createPost(request, { text: 'Feed test: live' });
  await expect(page.getByText(t('feed.newPosts'))).toBeVisible();
  await expect(page.getByText(text)).toBeHidden();
  await tapButton('feed.newPosts');
  await expect(page.getByText(text)).toBeInViewport();
});

test('a post that a moderator hides is unavailable', async ({
  page,
  request,
  t,
  signIn,
  openApp,
  tapButton,
}) => {
  const post = await createPost(request, { text: 'Feed test: spam' });
  await reportPost(request, post);
  await signIn({ role: 'moderator' });
  await openApp('/moderation');
  await page
    .getByTestId('reported-content')
    .filter({ hasText: post.text })
    .getByRole('button', { name: t('moderation.hide') })
    .click();
  await tapButton('moderation.hide');
  await expect(page.getByText(post.text)).toBeHidden();
  await openApp(`/posts/${post.id}`);
  await expect(page.getByText(t('feed.missingTitle'))).toBeVisible();
});

test('a hidden post leaves a feed that is open', async ({ page, request, openApp }) => {
  const post = await createPost(request, { text: 'Feed test: personal information' });
  await openApp('/feed');
  await expect(page.getByText(post.text)).toBeVisible();
  await hidePost(request, post);
  await expect(page.getByText(post.text)).toBeHidden();
});

test('a post that was hidden while the app was closed leaves the stored cache', async ({
  page,
  request,
  openApp,
}) => {
  const readCache = () => page.evaluate(() => localStorage.getItem('query-cache') ?? '');
  const post = await createPost(request, { text: 'Feed test: cached' });
  await openApp('/feed');
  await expect.poll(readCache).toContain(post.text);
  await page.goto('about:blank');
  await hidePost(request, post);

  await openApp('/more');
  await expect.poll(readCache).not.toContain(post.text);
});

test("a member's reply to a long thread comes into view", async ({
  page,
  request,
  t,
  signIn,
  openApp,
  tapButton,
}) => {
  const post = await createPost(request, { text: 'Feed test: long thread' });
  await queryDatabase(
    `INSERT INTO replies (id, post_id, author_id, text, created_at)
     SELECT gen_random_uuid(), $1, $2, 'Reply ' || number, now() FROM generate_series(1, 55) AS number`,
    [post.id, post.authorId],
  );
  await signIn();
  await openApp(`/posts/${post.id}`);
  await page.getByRole('textbox', { name: t('feed.replyPlaceholder') }).fill('The 56th reply');
  await tapButton('feed.sendReply');
  await expect(page.getByTestId('reply-highlight')).toBeInViewport({ ratio: 1 });
});

test('an author who was away finds a reply in the inbox', async ({
  page,
  request,
  signIn,
  openApp,
  tapButton,
}) => {
  const post = await createPost(request, { text: 'Feed test: question' }, await signIn());
  await createReply(request, post, 'An answer');

  await openApp('/more');
  await page.getByRole('tab', { name: 'Feed, 1 unread' }).click();
  await tapButton('notifications.title');
  await page.getByRole('button', { name: 'An answer' }).click();
  await expect(page.getByTestId('reply-highlight')).toBeInViewport();
});
