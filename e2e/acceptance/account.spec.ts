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

test("a guest's session and estimate reach a second device, and its edit comes back", async ({
  browser,
  page,
  t,
  tapButton,
  openApp,
}) => {
  const email = generateEmail();
  const session = await openSession(openApp, { games: 3000, big: 12, reg: 10 });
  await page.getByRole('button', { name: 'Ask AI' }).click();
  const aiReason = await page
    .getByText(/sample/i)
    .first()
    .textContent();
  const estimateUrl = page.url();
  await signInByEmail({ page, t }, email);
  await tapButton('account.agree');
  await openSyncedAccount(page, email);

  const secondPage = await openSecondDevice(browser);
  await signInByEmail({ page: secondPage, t }, email);
  await openSyncedAccount(secondPage, email);
  await secondPage.goto(estimateUrl);
  await expect(secondPage.getByText(aiReason).first()).toBeVisible();

  await secondPage.goto(`/sessions/${session.id}`);
  const tapSecondButton = (key) =>
    secondPage
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  await enterCounts({ page: secondPage, tapButton: tapSecondButton }, { 'Total games': '4321' });
  await secondPage.goto('/more');
  await openSyncedAccount(secondPage, email);
  await secondPage.close();

  await page.goto('/sessions');
  await expect(page.getByRole('button', { name: /My Juggler V/ })).toHaveText([/4,321/]);
});

test('sign-out leaves a guest without the records', async ({ page, tapButton, openApp, signIn }) => {
  const { id, email } = await signIn();
  await openApp('/more', { [`${id}/play-sessions`]: [buildPlaySession({ ownerId: id })] });
  await openSyncedAccount(page, email);
  await tapButton('account.signOut');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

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
