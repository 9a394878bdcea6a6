import { expect, test } from '../support/fixtures.ts';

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
  await tapButton('models.newestFirst');
  await captureScreen('models-directory-filtered');
  await page.getByRole('searchbox').fill('저글러');
  await captureScreen('models-directory-empty');
});

for (const [name, modelId] of Object.entries({
  'a-type': 'my-juggler-v',
  at: 'tokyo-ghoul',
  'long-name': 'sengoku-otome-5',
})) {
  test(`model detail: ${name}`, async ({ page, t, openApp, captureScreen }) => {
    await openApp(`/models/${modelId}`);
    await expect(page.getByText(t('models.bonusTable'))).toBeVisible();
    await captureScreen(`models-${name}`);
    for (const [state, key] of Object.entries({
      koyaku: 'koyakuTable',
      analysis: 'analysis',
      hints: 'hints',
    })) {
      await scrollToHeading(page, t(`models.${key}`));
      await captureScreen(`models-${name}-${state}`);
    }
  });
}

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
