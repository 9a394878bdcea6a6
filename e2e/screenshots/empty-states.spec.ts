import { expect, test } from '../support/fixtures.ts';

const MEMBER_PATHS = ['my-posts', 'blocked-users'];

test('member screens opened by a guest', async ({ page, t, openApp, captureScreen }) => {
  for (const path of ['compose', ...MEMBER_PATHS]) {
    await openApp(`/${path}`);
    await expect(page.getByRole('button', { name: t('feed.signIn') })).toBeVisible();
    await captureScreen(`guest-${path}`);
  }
});

test('member screens of a new member', async ({ page, signIn, openApp, captureScreen }) => {
  await signIn();
  for (const path of [...MEMBER_PATHS, 'drafts', 'moderation']) {
    await openApp(`/${path}`);
    await expect(page.getByRole('heading')).toHaveCount(2);
    await captureScreen(`empty-${path}`);
  }
});

test('links to missing records', async ({ page, t, signIn, openApp, captureScreen }) => {
  await signIn();
  for (const path of ['sessions', 'estimates', 'hall-analyses', 'saved-images', 'cards', 'series']) {
    await openApp(`/${path}/unknown`);
    await expect(page.getByRole('heading', { name: /./ }).last()).toBeVisible();
    await expect(page.getByLabel(t('common.loading'))).toBeHidden();
    await captureScreen(`missing-${path}`);
  }
});

test('tabs opened offline with an empty cache', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByRole('tablist')).toBeVisible();
  await context.setOffline(true);
  for (const tab of ['feed', 'halls', 'cards']) {
    await page.getByRole('tab', { name: t(`tabs.${tab}`), exact: true }).click();
    await captureScreen(`offline-${tab}`);
  }
});
