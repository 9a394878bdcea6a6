import { expect, test } from '../support/fixtures.ts';

/** A viewport that is tall enough for the longest model page. */
const PAGE_VIEWPORT_HEIGHT = 3000;

/** Each kind of section appears on the page of at least one of these models. */
const MODEL_IDS = ['my-juggler-v', 'king-hanahana', 'tokyo-ghoul', 'valvrave-2', 'sengoku-otome-5'];

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement.scrollIntoView());
}

test('model directory', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/models');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('models-directory');
  await page.getByRole('tab', { name: t('models.smartAt') }).click();
  await tapButton('models.mostInstalledFirst');
  await captureScreen('models-directory-filtered');
  await page.getByRole('searchbox').fill('저글러');
  await captureScreen('models-directory-empty');
});

for (const modelId of MODEL_IDS) {
  test(`model page: ${modelId}`, async ({ page, viewport, t, openApp, captureScreen }) => {
    await page.setViewportSize({ ...viewport, height: PAGE_VIEWPORT_HEIGHT });
    await openApp(`/models/${modelId}`);
    await expect(page.getByText(t('models.bonusTable'))).toBeVisible();
    await captureScreen(`models-page-${modelId}`);
  });
}

test('glossary', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/models/monkey-turn-v');
  await tapButton('glossary.explainTerm', { term: t('glossary.ceilingTitle') });
  await captureScreen('glossary-term');
  await tapButton('glossary.showAll');
  await captureScreen('glossary');
  await page.getByText(t('glossary.totalGames')).scrollIntoViewIfNeeded();
  await captureScreen('glossary-data-counter');
});

test('recent posts and the model picker', async ({ page, t, signIn, openApp, tapButton, captureScreen }) => {
  await signIn();
  await openApp('/models/my-juggler-v');
  await scrollToHeading(page, t('feed.recentPosts'));
  await captureScreen('models-posts');
  await tapButton('feed.compose');
  await tapButton('models.field');
  await captureScreen('models-picker');
});

test('pachinko and unknown models', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/models/p-evangelion-15');
  await expect(page.getByText(t('models.specifications'))).toBeVisible();
  await captureScreen('models-pachinko');
  await openApp('/models/unknown');
  await expect(page.getByText(t('models.missingTitle'))).toBeVisible();
  await captureScreen('models-missing');
});

test('explainer', async ({ page, t, openApp, tapButton, captureScreen }) => {
  const pendingRoutes = [];
  await page.route('**/ai/explain', (route) => pendingRoutes.push(route));
  await openApp('/models/tokyo-ghoul/explainer');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen('models-explainer-loading');
  await pendingRoutes[0].abort();
  await page.unroute('**/ai/explain');
  await expect(page.getByText(t('models.explanationFailed'))).toBeVisible();
  await captureScreen('models-explainer-error');
  await tapButton('common.retry');
  await expect(page.getByText(t('models.explanationCaveat'))).toBeVisible();
  await captureScreen('models-explainer');
  await scrollToHeading(page, t('models.howToPlay'));
  await captureScreen('models-explainer-steps');
});

test('explainer offline', async ({ page, context, t, openApp, tapButton, captureScreen }) => {
  await openApp('/models/p-oumi-monogatari-5');
  await expect(page.getByText(t('models.specifications'))).toBeVisible();
  // The preview loads the icon font over the network.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await tapButton('models.explain');
  await expect(page.getByText(t('models.explanationOffline'))).toBeVisible();
  await captureScreen('models-explainer-offline');
});
