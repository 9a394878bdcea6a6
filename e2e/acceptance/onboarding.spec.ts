import { expect, test } from '../support/fixtures.ts';

test('check 1: the chosen start tab opens, and the chooser does not return on relaunch', async ({ page }) => {
  const hallsTab = page.getByRole('tab', { name: 'Halls', selected: true });
  await page.goto('/');
  await page.getByRole('button', { name: /^Halls/ }).click();
  await expect(hallsTab).toBeVisible();

  await page.goto('/');
  await expect(hallsTab).toBeVisible();
  await expect(page.getByText('Where would you like to start?')).toBeHidden();
});

test('the Guide choice opens the guide within More on later launches', async ({ page, t, tapButton }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Guide/ }).click();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('more.guide') })).toBeVisible();

  await tapButton('common.back');
  await expect(page.getByRole('heading', { name: 'More', exact: true })).toBeVisible();
});

test('a language chosen in the chooser persists', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();
  await expect(page.getByText('어디서 시작할까요?')).toBeVisible();
});
