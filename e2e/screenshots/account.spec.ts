import { test } from '../support/fixtures.ts';
import { generateEmail, submitCode, submitEmail } from '../support/members.ts';
import { buildPlaySession, openSession } from '../support/play-sessions.ts';

test('sign-in', async ({ page, t, tapButton, openApp, captureScreen }) => {
  const email = generateEmail();
  await openApp('/more');
  await page.getByText(t('account.guestTitle')).waitFor();
  await captureScreen('more-guest');
  await tapButton('account.signIn');
  await captureScreen('account-email');
  await submitEmail({ page, t }, email);
  await submitCode({ page, t }, email, '480');
  await captureScreen('account-code');
  await submitCode({ page, t }, email, '000000');
  await page.getByText(t('errors.code_invalid')).waitFor();
  await captureScreen('account-code-wrong');
  await submitCode({ page, t }, email);
  await page.getByText(t('account.profileTitle')).waitFor();
  await captureScreen('account-profile');
});

test('account', async ({ page, t, tapButton, openApp, signIn, captureScreen }) => {
  const { email } = await signIn({ role: 'moderator', displayName: 'ぶどう係' });
  await openApp('/more');
  await page.getByText(email).waitFor();
  await captureScreen('more-member');
  await page.getByRole('button', { name: email }).click();
  await page.getByText(t('account.synced')).waitFor();
  await captureScreen('account-synced');
  for (const [messageKey, name] of [
    ['account.changeName', 'account-name'],
    ['account.signOut', 'account-sign-out'],
    ['account.delete', 'account-delete'],
  ]) {
    await tapButton(messageKey);
    await captureScreen(name);
    await page.keyboard.press('Escape');
  }
});

test('suspended account', async ({ page, context, t, tapButton, openApp, signIn, captureScreen }) => {
  const { id, email } = await signIn({
    banned: true,
    displayName: '朝イチから閉店までジャグラーを打ちたい人',
  });
  await openApp('/more', { [`${id}/play-sessions`]: [buildPlaySession({ ownerId: id })] });
  await page.getByRole('button', { name: email }).click();
  await page.getByText(t('account.unsyncedTitle')).waitFor();
  await captureScreen('account-suspended');
  await context.setOffline(true);
  await tapButton('account.signOut');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('account.signOut') })
    .click();
  await page.getByText(t('account.discardAndSignOut')).waitFor();
  await captureScreen('account-sign-out-unsynced');
});

test('information pages', async ({ page, tapButton, openApp, captureScreen }) => {
  await openApp('/more');
  await tapButton('legal.privacy');
  await captureScreen('more-privacy');
  await tapButton('common.back');
  await tapButton('legal.rules');
  await captureScreen('more-rules');
  await tapButton('common.back');
  for (const [messageKey, name] of [
    ['common.language', 'more-language'],
    ['more.startTab', 'more-start-tab'],
  ]) {
    await tapButton(messageKey);
    await captureScreen(name);
    await tapButton('common.close');
  }
  await tapButton('more.contact');
  await page.getByText('support@example.com').waitFor();
  await captureScreen('more-contact');
  await tapButton('common.close');
  await tapButton('legal.licenses');
  await captureScreen('more-licenses');
  await page.getByRole('button', { name: /^axios/ }).click();
  await captureScreen('more-license-text');
});

test('saved images', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await openApp('/saved-images');
  await page.getByText(t('more.noImagesTitle')).waitFor();
  await captureScreen('more-images-empty');
  for (const reg of [4, 10, 16]) {
    await openSession(openApp, { games: 3000, big: 12, reg });
    await tapButton('estimate.askAi');
    await tapButton('common.saveImage');
    await page.getByText(t('common.imageSaved')).waitFor();
  }
  await page.goto('/saved-images');
  const tile = page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first();
  await tile.waitFor();
  await captureScreen('more-images');
  await tile.click();
  await captureScreen('more-image');
});

test('sign-in during a mail outage', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await page.route('**/auth/request-code', (route) =>
    route.fulfill({ status: 503, json: { code: 'mail_unavailable', message: 'Unavailable' } }),
  );
  await openApp('/more');
  await tapButton('account.signIn');
  await submitEmail({ page, t }, 'mika@example.com');
  await page.getByText(t('errors.mail_unavailable')).waitFor();
  await captureScreen('sign-in-mail-outage');
});
