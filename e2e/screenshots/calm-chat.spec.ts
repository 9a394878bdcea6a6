import { getCalmReplies, sendCalmMessage } from '../support/calm-chat.ts';
import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

const SESSION = { hallName: 'サンプルホール池袋', games: 2860, big: 8, reg: 3, investment: 12_000 };

test('calm chat and help lines', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openSession(openApp, SESSION);
  await tapButton('calm.title');
  await captureScreen('calm-empty');
  await sendCalmMessage({ page, t, tapButton }, '取り返したい。やめたいのにやめられない');
  await expect(getCalmReplies(page)).toBeVisible();
  await captureScreen('calm-support');
  await tapButton('common.menu');
  await captureScreen('calm-menu');
  await tapButton('calm.clearHistory');
  await captureScreen('calm-clear');
  await tapButton('common.cancel');
  await tapButton('helpLines.open');
  await captureScreen('calm-help-lines');
  await page.getByText(t('helpLines.mayChange')).scrollIntoViewIfNeeded();
  await captureScreen('calm-help-lines-abroad');
});

test('calm chat without a reply', async ({ page, context, openApp, tapButton, captureScreen }) => {
  let pendingRoute;
  await page.routeWebSocket(/socket\.io/, (client) => client.close());
  await page.route('**/ai/calm', (route) => (pendingRoute = route));
  await openApp('/calm');
  await tapButton('calm.promptLoss');
  await captureScreen('calm-typing');
  await expect.poll(() => pendingRoute !== undefined).toBe(true);
  await pendingRoute.abort();
  await captureScreen('calm-failed');
  await context.setOffline(true);
  await captureScreen('calm-offline');
});

test('loss limit and breathing', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await page.clock.install();
  await openSession(openApp, SESSION);
  await tapButton('calm.title');
  await tapButton('calm.lossLimit');
  await page.getByRole('button', { name: '¥10,000' }).click();
  await captureScreen('calm-limit-form');
  await tapButton('common.save');
  await tapButton('common.back');
  await captureScreen('calm-limit-reached');
  await tapButton('calm.takeBreak');
  await captureScreen('calm-breathing-ready');
  await tapButton('calm.start');
  await page.clock.runFor(2500);
  await captureScreen('calm-breathing');
  await page.clock.runFor(60_000);
  await expect(page.getByText(t('calm.finished'))).toBeVisible();
  await captureScreen('calm-breathing-finished');
});
