import { expect } from '../support/fixtures.ts';
import { approveSuggestions, HALL_INTERIOR, sendChange, test } from '../support/hall-suggestions.ts';
import { SHINJUKU, waitForMap } from '../support/halls.ts';

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('forms of a hall', async ({ page, context, t, hall, signIn, openApp, tapButton, captureScreen }) => {
  await signIn();
  await openApp(`/halls/${hall.id}`);
  await scrollToCenter(page.getByText(t('hallSuggestions.suggestEdit')));
  await captureScreen('suggestions-unknown-details');
  await tapButton('hallSuggestions.suggestEdit');
  await captureScreen('suggestions-menu');
  await tapButton('halls.hours');
  await page.getByRole('button', { name: '10:00' }).click();
  await tapButton('hallSuggestions.send');
  await captureScreen('suggestions-hours');
  await tapButton('common.close');
  await tapButton('common.discard');
  for (const topic of ['machineCounts', 'closure']) {
    await tapButton('hallSuggestions.suggestEdit');
    await tapButton(`hallSuggestions.${topic}`);
    await captureScreen(`suggestions-${topic}`);
    await tapButton('common.close');
  }
  await tapButton('missions.checkIn');
  await expect(page.getByText(t('errors.too_far_from_hall'))).toBeVisible();
  await captureScreen('suggestions-too-far');
  await tapButton('hallSuggestions.insideHall');
  await context.setGeolocation({ ...HALL_INTERIOR, accuracy: 300 });
  await tapButton('hallSuggestions.sendPosition');
  await expect(page.getByText(t('errors.location_inaccurate'))).toBeVisible();
  await captureScreen('suggestions-position');
  await context.setGeolocation(HALL_INTERIOR);
  await tapButton('hallSuggestions.sendPosition');
  await expect(page.getByText(t('hallSuggestions.sent'))).toBeVisible();
  await captureScreen('suggestions-position-sent');
});

test('installed models', async ({ page, t, signIn, openApp, analyzeTable, tapButton, captureScreen }) => {
  await signIn();
  const summaryResponse = page.waitForResponse('**/ai/hall-analysis');
  await analyzeTable();
  await (await summaryResponse).finished();
  await page
    .getByRole('button', { name: t('hallSuggestions.fromAnalysis') })
    .evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await captureScreen('suggestions-analysis');
  await openApp('/halls/sample_shinjuku/suggest-models');
  await expect(page.getByText(t('hallSuggestions.modelsHint'))).toBeVisible();
  await captureScreen('suggestions-models');
  await tapButton('hallSuggestions.addModel');
  await tapButton('hallAnalysis.modelName');
  await page.getByRole('searchbox').fill('マイジャグ');
  await page
    .getByRole('button', { name: /マイジャグラーV|My Juggler V/ })
    .first()
    .click();
  await captureScreen('suggestions-add-model');
  await tapButton('common.save');
  await tapButton('hallSuggestions.send');
  await expect(page.getByText(t('hallSuggestions.sent'))).toBeVisible();
  await captureScreen('suggestions-sent');
});

test('queue and results', async ({
  page,
  request,
  t,
  hall,
  signIn,
  openQueue,
  tapButton,
  captureScreen,
  openApp,
}) => {
  const member = await signIn();
  const position = { lat: HALL_INTERIOR.latitude, lng: HALL_INTERIOR.longitude, accuracyM: 12 };
  const installedModels = [
    { modelId: null, modelName: 'マイジャグラーV', units: 30 },
    { modelId: null, modelName: 'テストスロット', units: 4 },
  ];
  for (const change of [
    { kind: 'hours', openTime: '09:00', closeTime: '22:45' },
    { kind: 'position', ...position },
    { kind: 'installedModels', installedModels },
    { kind: 'closure', isClosed: true },
    {
      kind: 'newHall',
      name: 'テストホール二号店',
      prefecture: '神奈川県',
      address: '神奈川県川崎市見本町2-2',
      ...position,
    },
  ])
    await sendChange(request, member, { hallId: hall.id, ...change });

  const cards = page.getByTestId('hall-suggestion');
  async function approveKind(messageKey) {
    const card = cards.filter({ has: page.getByText(t(messageKey), { exact: true }) });
    await card.getByRole('button', { name: t('hallSuggestions.approve') }).click();
    await expect(card).toHaveCount(0);
  }

  await openQueue();
  await cards.first().waitFor();
  await captureScreen('suggestions-queue');
  await approveKind('halls.hours');
  await approveKind('hallSuggestions.position');
  await captureScreen('suggestions-queue-models');
  await approveKind('halls.installedModels');
  await captureScreen('suggestions-queue-new-hall');
  await page.getByRole('button', { name: hall.name }).click();
  await scrollToCenter(page.getByText(t('hallSuggestions.suggestEdit')));
  await captureScreen('suggestions-confirmed-details');
  await tapButton('common.back');
  await approveKind('hallSuggestions.status');
  await tapButton('hallSuggestions.reject');
  await expect(page.getByText(t('hallSuggestions.emptyQueueTitle'))).toBeVisible();
  await captureScreen('suggestions-queue-empty');
  await signIn();
  await openApp(`/halls/${hall.id}`);
  await page.getByText(t('errors.hall_closed')).waitFor();
  await captureScreen('suggestions-closed-hall');
});

test("a member's suggestions", async ({ page, request, t, hall, signIn, openApp, captureScreen }) => {
  const member = await signIn();
  await openApp('/my-suggestions');
  await page.getByText(t('mySuggestions.emptyTitle')).waitFor();
  await captureScreen('suggestions-own-empty');
  const hallId = hall.id;
  await sendChange(request, member, { hallId, kind: 'hours', openTime: '09:00', closeTime: '22:45' });
  await approveSuggestions(request);
  await sendChange(request, member, { hallId, kind: 'machineCounts', slotCount: 320 });
  await sendChange(request, member, {
    hallId,
    kind: 'installedModels',
    installedModels: [{ modelId: null, modelName: 'マイジャグラーV', units: 30 }],
  });
  await openApp('/my-suggestions');
  await expect(page.getByTestId('own-suggestion')).toHaveCount(3);
  await captureScreen('suggestions-own');
  await openApp(`/halls/${hallId}`);
  await scrollToCenter(page.getByTestId('own-suggestion').first());
  await captureScreen('suggestions-own-at-hall');
});

test.describe('in Shinjuku', () => {
  test.use({ permissions: ['geolocation'], geolocation: SHINJUKU });

  test('missing hall', async ({ page, t, signIn, openApp, tapButton, captureScreen }) => {
    await signIn();
    await openApp('/halls');
    await page.getByRole('searchbox').fill('ミホン会館');
    await expect(page.getByText(t('halls.noMatchTitle'))).toBeVisible();
    await captureScreen('suggestions-empty-search');
    await tapButton('hallSuggestions.suggestHall');
    await tapButton('hallSuggestions.send');
    await captureScreen('suggestions-new-hall');
    await page.getByRole('radio', { name: t('hallSuggestions.nearestStation') }).click();
    await page.getByText(t('hallSuggestions.stationSearchHint')).waitFor();
    await captureScreen('suggestions-station-empty');
    await page.getByPlaceholder(t('hallSuggestions.stationPlaceholder'), { exact: true }).fill('新宿');
    await expect(page.getByText(t('hallSuggestions.stationSearchHint'))).toBeHidden();
    await captureScreen('suggestions-station');
  });

  test('halls by model', async ({ page, t, openApp, tapButton, captureScreen }) => {
    await openApp('/models/my-juggler-v');
    await expect(page.getByTestId('hall-distance').first()).toBeAttached();
    await scrollToCenter(page.getByText(t('halls.nearestWithModel')));
    await captureScreen('suggestions-model-halls');
    await tapButton('halls.seeOnMap');
    await waitForMap(page);
    await captureScreen('suggestions-model-filter');
  });
});
