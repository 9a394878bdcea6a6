import { getCalmReplies, sendCalmMessage } from '../support/calm-chat.ts';
import { expect, test } from '../support/fixtures.ts';

const LONG_HISTORY = Array.from({ length: 40 }, (_, index) => ({
  id: `message-${index}`,
  text: `Message ${index}`,
  replyText: `Reply ${index}`,
  at: new Date(index * 1000).toISOString(),
  lang: 'ja',
  needsSupport: false,
}));

/** Opens the chat with a connected socket, which closes instead of delivering `droppedEvent`. */
async function openConnectedChat({ page, openApp }, droppedEvent) {
  const traffic = { isConnected: false, httpRequestCount: 0 };
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/ai/calm')) traffic.httpRequestCount += 1;
  });
  await page.routeWebSocket(/socket\.io/, (client) => {
    client.connectToServer().onMessage((packet) => {
      // Socket.IO prefixes a CONNECT packet with 40 and an EVENT packet with 42.
      if (packet.startsWith(`42["${droppedEvent}"`)) return client.close();
      traffic.isConnected ||= packet.startsWith('40');
      return client.send(packet);
    });
  });
  await openApp('/calm');
  await expect.poll(() => traffic.isConnected).toBe(true);
  return traffic;
}

test('the calm chat replies over the socket', async ({ page, openApp, tapButton }) => {
  const traffic = await openConnectedChat({ page, openApp });
  await tapButton('calm.promptChase');
  await expect(getCalmReplies(page)).toHaveCount(1);
  expect(traffic.httpRequestCount).toBe(0);
});

test('the calm chat replies once over HTTP when the socket drops mid-reply', async ({
  page,
  openApp,
  t,
  tapButton,
}) => {
  const traffic = await openConnectedChat({ page, openApp }, 'reply');
  await sendCalmMessage({ page, t, tapButton }, '悔しい');
  await expect(getCalmReplies(page)).toHaveCount(1);
  await expect(page.getByText('悔しい')).toHaveCount(1);
  expect(traffic.httpRequestCount).toBe(1);
});

test('the support notice leads to the help lines offline', async ({
  page,
  context,
  openApp,
  t,
  tapButton,
}) => {
  await openApp('/calm');
  await expect(page.getByText(t('calm.emptyTitle'))).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await sendCalmMessage({ page, t, tapButton }, '借金が増えてやめられない');
  await tapButton('helpLines.open');
  await expect(page.getByText('0120-683-705')).toBeVisible();
});

test('the support notice scrolls into view below a long history', async ({ page, openApp, t, tapButton }) => {
  await openApp('/calm', { 'guest/calm-messages': LONG_HISTORY });
  await sendCalmMessage({ page, t, tapButton }, 'やめられない');
  await expect(getCalmReplies(page)).toHaveCount(1);
  await expect(page.getByText(t('helpLines.open'))).toBeInViewport({ ratio: 1 });
});

test('the help lines scroll into view when the AI refuses a message', async ({
  page,
  openApp,
  t,
  tapButton,
}) => {
  await page.routeWebSocket(/socket\.io/, (client) => client.close());
  await page.route('**/ai/calm', async (route) => {
    await expect(page.getByRole('progressbar', { name: t('calm.typing') })).toBeInViewport();
    await route.fulfill({ status: 422, json: { code: 'ai_refused', message: 'Refused' } });
  });
  await openApp('/calm', { 'guest/calm-messages': LONG_HISTORY });
  await sendCalmMessage({ page, t, tapButton }, 'Hello');
  await expect(page.getByText(t('helpLines.open'))).toBeInViewport({ ratio: 1 });
});
