import { queryDatabase } from '../support/database.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { buildPlaySession } from '../support/play-sessions.ts';
import { addSamplePhotos, createPost } from '../support/posts.ts';

const POST_TEXT = '朝から打っています。ぶどうが落ちてきたので少し休憩。';

test.afterEach(() => queryDatabase('DELETE FROM posts WHERE text = $1', [POST_TEXT]));

test('feed', async ({ page, request, viewport, t, openApp, tapButton, captureScreen }) => {
  await openApp('/feed');
  await expect(page.getByTestId('post-row').first()).toBeVisible();
  await captureScreen('feed-timeline');
  await createPost(request, { text: POST_TEXT });
  await expect(page.getByText(t('feed.newPosts'))).toBeVisible();
  await captureScreen('feed-new-posts');
  await page.getByRole('searchbox').fill('西口');
  await expect(page.getByTestId('post-row')).toHaveCount(3);
  await captureScreen('feed-search');
  await tapButton('feed.photo', { number: 3 });
  await captureScreen('feed-photo-viewer');
  const photo = page.getByRole('dialog').locator('img').last();
  await page.mouse.dblclick(viewport.width / 2, viewport.height / 2);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * viewport.width);
  await captureScreen('feed-photo-zoomed');
  await tapButton('common.close');
  await page.getByRole('searchbox').fill('存在しない店');
  await expect(page.getByText(t('feed.noMatchesTitle'))).toBeVisible();
  await captureScreen('feed-no-matches');
});

test('feed while loading and after a failure', async ({ page, t, openApp, captureScreen }) => {
  await page.route(`${API_URL}/posts`, () => {});
  await page.route(`${API_URL}/posts?tag=*`, (route) => route.abort());
  await openApp('/feed');
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await captureScreen('feed-loading');
  await page.getByRole('tab', { name: t('feed.lottery') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('feed-error');
});

test('post', async ({ page, t, signIn, openApp, tapButton, captureScreen }) => {
  await signIn();
  await openApp('/feed');
  await page.getByText('REG先行でぶどうも良好').click();
  await expect(page.getByText('そのREGは期待しちゃいますね。')).toBeVisible();
  await captureScreen('feed-post');
  await tapButton('feed.translate');
  await expect(page.getByText(t('feed.translated'), { exact: true })).toBeVisible();
  await captureScreen('feed-post-translated');
  await tapButton('common.menu');
  await captureScreen('feed-post-menu');
  await tapButton('moderation.report');
  await page.getByRole('radio').first().click();
  await captureScreen('feed-post-report');
  await tapButton('common.close');
  await tapButton('common.menu');
  await tapButton('moderation.block');
  await captureScreen('feed-post-block');
  await tapButton('moderation.block');
  await expect(page.getByText(t('moderation.blocked'))).toBeVisible();
  await openApp('/blocked-users');
  await expect(page.getByText('ぶどう係')).toBeVisible();
  await captureScreen('feed-blocked-users');
  await openApp('/posts/unknown');
  await expect(page.getByText(t('feed.missingTitle'))).toBeVisible();
  await captureScreen('feed-post-missing');
});

test("a shared post's web page", async ({ page, request, locale, captureScreen }) => {
  const { items } = await (await request.get(`${API_URL}/posts`, { params: { q: '西口' } })).json();
  const post = items.find(({ photos }) => photos.length > 0);
  await page.goto(`${API_URL}/posts/${post.id}/page?lang=${locale}`);
  await expect(page.getByRole('link')).toHaveAttribute('href', `rokuscope://posts/${post.id}`);
  await captureScreen('feed-web-page');
  await page.goto(`${API_URL}/posts/${crypto.randomUUID()}/page?lang=${locale}`);
  await captureScreen('feed-web-page-missing');
});

test('compose and drafts', async ({
  page,
  context,
  request,
  t,
  signIn,
  openApp,
  tapButton,
  captureScreen,
}) => {
  const member = await signIn();
  const session = buildPlaySession({
    games: 3000,
    big: 12,
    reg: 10,
    hallId: 'sample_shinjuku',
    hallName: 'サンプルホール新宿',
  });
  await openApp('/feed', { [`${member.id}/play-sessions`]: [session] });
  await tapButton('feed.compose');
  await captureScreen('feed-compose-empty');
  await page.getByRole('textbox', { name: t('compose.text') }).fill(POST_TEXT);
  await addSamplePhotos({ page, request, tapButton }, 3);
  await expect(page.getByText('3 / 4')).toBeVisible();
  await captureScreen('feed-compose-photos');
  await tapButton('compose.attachReport');
  await captureScreen('feed-compose-sessions');
  await page.getByRole('button', { name: '3,000G' }).click();
  await captureScreen('feed-compose-report');

  await context.setOffline(true);
  await expect(page.getByText(t('compose.offlineNotice'))).toBeVisible();
  await captureScreen('feed-compose-offline');
  await tapButton('compose.publish');
  await expect(page.getByText(t('compose.savedAsDraft'))).toBeVisible();
  await captureScreen('feed-draft-saved');
  await context.setOffline(false);
  await tapButton('compose.drafts');
  await captureScreen('feed-drafts');

  await page.route(`${API_URL}/media`, () => {});
  await page.route(`${API_URL}/media`, (route) => route.continue(), { times: 1 });
  await page.getByRole('button', { name: POST_TEXT }).click();
  await tapButton('compose.publish');
  await expect(page.getByText(t('compose.uploading', { percent: '33%' }))).toBeVisible();
  await captureScreen('feed-compose-uploading');
});

test('my posts and moderation', async ({ page, request, t, signIn, openApp, captureScreen }) => {
  const moderator = await signIn({ role: 'moderator' });
  const { id } = await createPost(request, { text: POST_TEXT, tag: 'status' }, moderator);
  await queryDatabase("UPDATE posts SET state = 'hidden' WHERE id = $1", [id]);
  await createPost(
    request,
    { text: POST_TEXT, hallId: 'sample_shinjuku', modelId: 'my-juggler-v' },
    moderator,
  );
  await openApp('/my-posts');
  await expect(page.getByText(t('moderation.hiddenNotice'))).toBeVisible();
  await captureScreen('feed-my-posts');
  await openApp('/moderation');
  await expect(page.getByTestId('reported-content').first()).toBeVisible();
  await captureScreen('feed-moderation');
});

test('a lottery post whose outcome is unknown', async ({
  page,
  t,
  signIn,
  openApp,
  tapButton,
  captureScreen,
}) => {
  const pressKeys = async (digits) => {
    for (const name of digits) await page.getByRole('button', { name, exact: true }).click();
  };
  await signIn();
  await openApp('/feed');
  await tapButton('feed.compose');
  await page.getByRole('textbox', { name: t('compose.text') }).fill(POST_TEXT);
  await page.getByRole('button', { name: t('feed.lottery'), exact: true }).click();
  await tapButton('compose.drawnNumber');
  await pressKeys('148');
  await tapButton('compose.entrantCount');
  await pressKeys('320');
  await captureScreen('feed-compose-lottery-sheet');
  await tapButton('common.save');
  await captureScreen('feed-compose-lottery');

  await page.route(
    ({ pathname }) => pathname.startsWith('/posts'),
    (route) => route.abort(),
  );
  await tapButton('compose.publish');
  await expect(page.getByText(t('compose.unconfirmedBody'))).toBeVisible();
  await captureScreen('feed-compose-unconfirmed');
  await tapButton('common.back');
  await tapButton('compose.drafts');
  await captureScreen('feed-drafts-unconfirmed');
});

test('the favourites filter without a favourite', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/feed');
  await tapButton('feed.favorites');
  await expect(page.getByText(t('feed.noFavoritesTitle'))).toBeVisible();
  await captureScreen('feed-no-favorites');
});
