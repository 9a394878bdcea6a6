import { GUIDE_TOPIC_IDS } from '../../apps/app/src/constants/guide.ts';
import { aiReports } from '../../apps/app/src/i18n/messages/moderation/ai-reports.ts';
import { guide } from '../../apps/app/src/i18n/messages/guide/guide.ts';
import { expect, test } from '../support/fixtures.ts';
import { installSpeechEngine } from '../support/speech.ts';

/** A viewport that is tall enough for all steps of the longest topic. */
const TOPIC_VIEWPORT_HEIGHT = 1500;

test('guide topics', async ({ page, viewport, t, tapButton, openApp, captureScreen }) => {
  await installSpeechEngine(page, ['ja-JP', 'en-US', 'es-ES']);
  await openApp('/guide');
  await expect(page.getByText(t('guide.basics'))).toBeVisible();
  await captureScreen('guide-home');
  await page.getByText(t('guide.photography')).scrollIntoViewIfNeeded();
  await captureScreen('guide-manners');
  await tapButton('guide.lottery');
  await tapButton('guide.play');
  await captureScreen('guide-speaking');

  await page.setViewportSize({ ...viewport, height: TOPIC_VIEWPORT_HEIGHT });
  for (const topicId of GUIDE_TOPIC_IDS) {
    await tapButton('common.back');
    await tapButton(`guide.${topicId}`);
    await captureScreen(`guide-topic-${topicId}`);
  }
});

test('buttons and phrases', async ({ page, tapButton, openApp, captureScreen }) => {
  await installSpeechEngine(page, []);
  await openApp('/guide');
  await tapButton('guide.buttons');
  await captureScreen('guide-buttons');
  await tapButton('common.back');
  await tapButton('guide.phrases');
  await captureScreen('guide-phrases');
  await page.getByText('計数をお願いします').click();
  await captureScreen('guide-phrase');
  await tapButton('guide.play');
  await captureScreen('guide-no-voice');
  await tapButton('common.back');
  await page.getByText('撮影してもいいですか').click();
  await captureScreen('guide-phrase-long');
});

test("guide in another language than the app's", async ({ page, openApp, captureScreen }) => {
  await openApp('/guide');
  await page.getByRole('tab', { name: '한국어' }).click();
  const translateButton = page.getByRole('button', { name: guide.translate.ko, exact: true });
  await translateButton.click();
  await page.getByRole('textbox').fill(guide['phrase.isFree'].ko);
  await translateButton.click();
  await page.getByRole('button', { name: aiReports.title.ko }).click();
  await expect(page.getByText(aiReports.disclosure.ko)).toBeVisible();
  await captureScreen('guide-other-language');
});

test('translation', async ({ page, context, locale, t, tapButton, openApp, captureScreen }) => {
  await openApp('/guide/translate');
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('guide-translate-empty');
  await page.getByRole('textbox').fill(guide['phrase.isFree'][locale]);
  await page.route('**/ai/translate', (route) => route.abort(), { times: 1 });
  await tapButton('guide.translate');
  await captureScreen('guide-translate-error');
  await tapButton('guide.translate');
  await expect(page.getByRole('button', { name: t('guide.play') })).toBeVisible();
  await captureScreen('guide-translate');
  await context.setOffline(true);
  await captureScreen('guide-translate-offline');
});
