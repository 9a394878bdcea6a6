import releasedDevice from '../../apps/app/test/upgrade/guest-device.json';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { submitCode, submitEmail } from '../support/members.ts';
import { DAY_BALANCE, playWholeDay, prepareEvening } from '../support/whole-day.ts';

test.use({ locale: 'ja' });
test.slow();
test.beforeEach(({ page }) => prepareEvening(page));

async function openEmptyInstall(page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^設定判別/ }).click();
}

test('a guest plays a whole day offline, from an empty install', async ({ page, context, t, tapButton }) => {
  await openEmptyInstall(page);
  await context.setOffline(true);

  console.table(await playWholeDay({ page, t, tapButton }));

  await expect(page.getByText(DAY_BALANCE).first()).toBeVisible();
});

test('a guest plays a whole day on storage from commit 8c8f33d', async ({ page, t, tapButton, openApp }) => {
  await page.goto('/metadata.json');
  await page.evaluate((storage) => Object.assign(localStorage, storage), releasedDevice.storage);
  await openApp(`/sessions/${releasedDevice.sessionIds.active}`);
  for (const key of ['common.menu', 'playSessions.end', 'counter.next', 'money.exchange', 'common.back'])
    await tapButton(key);

  // The device remembers an exchange rate of 5.6, which values the 600 stored medals at ¥10,714.
  await playWholeDay({ page, t, tapButton }, '-¥4,286');

  const monthLossYen = 4286 - releasedDevice.expected.totalBalanceYen;
  await expect(page.getByText(`-¥${monthLossYen.toLocaleString('en-US')}`)).toBeVisible();
});

test("a member's whole day reaches the feed and a second device", async ({
  browser,
  page,
  t,
  tapButton,
  openApp,
  signIn,
}) => {
  const { email } = await signIn();
  await openApp();
  await playWholeDay({ page, t, tapButton });
  await page.getByRole('button', { name: 'モンキーターンV' }).click();
  for (const key of ['common.menu', 'compose.postReport']) await tapButton(key);
  await page.getByRole('textbox', { name: t('compose.text') }).fill('初当り10回でした');
  await tapButton('compose.publish');
  await expect(page.getByRole('textbox', { name: t('compose.text') })).toBeHidden();
  await page.goto('/more');
  await page.getByRole('button', { name: email }).click();
  await expect(page.getByText(t('account.synced'))).toBeVisible();

  const secondPage = await browser.newPage();
  await secondPage.addInitScript((apiUrl) => (globalThis.previewApiUrl = apiUrl), API_URL);
  await prepareEvening(secondPage);
  await openEmptyInstall(secondPage);
  await secondPage.goto('/more');
  await secondPage.getByRole('button', { name: t('feed.myPosts') }).click();
  await submitEmail({ page: secondPage, t }, email);
  await submitCode({ page: secondPage, t }, email);
  await expect(secondPage.getByTestId('post-row')).toContainText('3,000G');
  await secondPage.goto('/sessions');
  await expect(secondPage.getByText(DAY_BALANCE).first()).toBeVisible();
  await secondPage.close();
});
