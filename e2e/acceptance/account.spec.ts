import { queryDatabase } from '../support/database.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { generateEmail, submitCode, submitEmail } from '../support/members.ts';
import { buildPlaySession, enterCounts, openSession } from '../support/play-sessions.ts';

async function signInByEmail({ page, t }, email) {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitEmail({ page, t }, email);
  await submitCode({ page, t }, email);
}

async function openSyncedAccount(page, email) {
  await page.getByRole('button', { name: email }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
}

async function openSecondDevice(browser) {
  const page = await browser.newPage();
  await page.addInitScript((apiUrl) => (globalThis.previewApiUrl = apiUrl), API_URL);
  await page.goto('/');
  await page.getByRole('button', { name: /^Estimate/ }).click();
  return page;
}

/** Signs in on a second device and waits for its first sync. */
async function signInSecondDevice({ browser, t }, email) {
  const page = await openSecondDevice(browser);
  await signInByEmail({ page, t }, email);
  await openSyncedAccount(page, email);
  return page;
}

async function signOut({ page, tapButton }, email) {
  await openSyncedAccount(page, email);
  await tapButton('account.signOut');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test("a guest's estimate reaches a second device", async ({ browser, page, t, tapButton, openApp }) => {
  const email = generateEmail();
  await openSession(openApp, { games: 3000, big: 12, reg: 10 });
  await page.getByRole('button', { name: 'Ask AI' }).click();
  const aiReason = await page
    .getByText(/sample/i)
    .first()
    .textContent();
  const estimatePath = new URL(page.url()).pathname;
  await signInByEmail({ page, t }, email);
  await tapButton('account.agree');
  await openSyncedAccount(page, email);

  const secondPage = await signInSecondDevice({ browser, t }, email);
  await secondPage.goto(estimatePath);
  await expect(secondPage.getByText(aiReason).first()).toBeVisible();
  await secondPage.close();
});

test('an edit reaches a second device that has the session', async ({
  browser,
  page,
  t,
  tapButton,
  openApp,
  signIn,
}) => {
  const { id, email } = await signIn();
  const session = buildPlaySession({ ownerId: id, games: 3000, big: 12, reg: 10 });
  await openApp('/more', { [`${id}/play-sessions`]: [session] });
  await openSyncedAccount(page, email);
  const secondPage = await signInSecondDevice({ browser, t }, email);

  await page.goto(`/sessions/${session.id}`);
  await enterCounts({ page, tapButton }, { 'Total games': '4321' });
  await page.goto('/more');
  await openSyncedAccount(page, email);

  await secondPage.goto('/sessions');
  await expect(secondPage.getByText(/4,321/).first()).toBeVisible();
  await secondPage.close();
});

test('after sign-out, the feed shows posts and no earlier search', async ({
  page,
  tapButton,
  openApp,
  signIn,
}) => {
  const { email } = await signIn();
  await openApp('/feed');
  await page.getByRole('searchbox').fill('西口');
  await expect(page.getByTestId('post-row')).toHaveCount(3);
  await page.getByRole('tab', { name: 'More' }).click();
  await signOut({ page, tapButton }, email);

  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(page.getByTestId('post-row').first()).toBeInViewport({ ratio: 0.5 });
});

test('a device erases the records of an account that was deleted elsewhere', async ({
  page,
  request,
  t,
  openApp,
  signIn,
}) => {
  const { id, headers } = await signIn();
  await request.delete(`${API_URL}/me`, { headers, failOnStatusCode: true });

  await openApp('/more', { [`${id}/play-sessions`]: [buildPlaySession({ ownerId: id })] });
  await expect(page.getByText(t('errors.account_deleted'))).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});

test('sign-out leaves a guest without the records', async ({ page, tapButton, openApp, signIn }) => {
  const { id, email } = await signIn();
  await openApp('/more', { [`${id}/play-sessions`]: [buildPlaySession({ ownerId: id })] });
  await signOut({ page, tapButton }, email);

  await page.getByRole('tab', { name: 'Estimate' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('deleting the account removes the user', async ({ page, tapButton, openApp, signIn }) => {
  const { id, email } = await signIn();
  await openApp('/more');
  await openSyncedAccount(page, email);
  await tapButton('account.delete');
  await tapButton('account.deletePermanently');

  await expect(page.getByText('You are a guest')).toBeVisible();
  expect(await queryDatabase('SELECT 1 FROM users WHERE id = $1', [id])).toEqual([]);
});

test('a new member returns to the interrupted action', async ({ page, t, tapButton, openApp }) => {
  const email = generateEmail();
  await openApp('/more');
  await tapButton('feed.myPosts');
  await submitEmail({ page, t }, email);
  await submitCode({ page, t }, email);
  await tapButton('account.agree');
  await expect(page).toHaveURL('/my-posts');
});

test('the sample moderator of the dev entry can open Moderation', async ({ page, t, tapButton, openApp }) => {
  await openApp();
  await signInByEmail({ page, t }, 'moderator@example.com');
  await tapButton('moderation.title');
  await expect(page.getByRole('heading', { name: 'Moderation' })).toBeVisible();
});
