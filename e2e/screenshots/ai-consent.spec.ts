import { getCalmReplies } from '../support/calm-chat.ts';
import { expect, test } from '../support/fixtures.ts';
import { buildPlaySession } from '../support/play-sessions.ts';

const UNANSWERED = { 'device/ai-consent': undefined };

test('consent in the AI card', async ({ page, t, openApp, tapButton, captureScreen }) => {
  const session = buildPlaySession({ games: 3000, big: 12, reg: 10 });
  await openApp(`/sessions/${session.id}`, { ...UNANSWERED, 'guest/play-sessions': [session] });
  await tapButton('estimate.askAi');
  await page.getByRole('button', { name: t('aiConsent.agree') }).scrollIntoViewIfNeeded();
  await captureScreen('consent-card');
  await tapButton('aiConsent.decline');
  await page.getByRole('button', { name: t('aiConsent.turnOn') }).scrollIntoViewIfNeeded();
  await captureScreen('consent-card-declined');
});

test('consent in the calm chat', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/calm', UNANSWERED);
  await tapButton('calm.promptLoss');
  await page.getByRole('button', { name: t('aiConsent.agree') }).waitFor();
  await captureScreen('consent-calm');
  await tapButton('aiConsent.agree');
  await expect(getCalmReplies(page)).toBeVisible();
});

test('consent in Privacy', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await page.route('**/ai-provider', (route) => route.abort());
  await openApp('/more', UNANSWERED);
  await tapButton('legal.privacy');
  await page.getByRole('switch', { name: t('aiConsent.setting') }).click();
  await page.getByText(t('aiConsent.providerUnavailable')).waitFor();
  await captureScreen('consent-sheet-failed');
  await page.unroute('**/ai-provider');
  await tapButton('common.retry');
  await page.getByRole('button', { name: t('aiConsent.agree') }).waitFor();
  await captureScreen('consent-sheet');
  await tapButton('aiConsent.agree');
  await captureScreen('consent-granted');
});
