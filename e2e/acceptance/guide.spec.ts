import { expect, test } from '../support/fixtures.ts';
import { installSpeechEngine } from '../support/speech.ts';

test('check 11: the Lottery topic appears in Korean, and Play reads it aloud', async ({ page, openApp }) => {
  const sentence = '아침 추첨은 입장 순서를 정합니다.';
  await installSpeechEngine(page, ['en-US', 'ko-KR']);
  await openApp('/guide');
  await page.getByRole('tab', { name: '한국어' }).click();
  await page.getByRole('button', { name: '입장 추첨' }).click();
  await expect(page.getByText(sentence)).toBeVisible();

  await page.getByRole('button', { name: '재생' }).click();
  await expect
    .poll(() => page.evaluate(() => globalThis.utterances))
    .toEqual([{ text: expect.stringContaining(sentence), lang: 'ko-KR' }]);
});

test('translations in both directions survive a restart', async ({ page, tapButton, openApp }) => {
  await openApp('/guide/translate');
  await page.getByRole('textbox').fill('Is anyone sitting here?');
  await tapButton('guide.translate');
  await expect(page.getByText('【サンプル出力】')).toBeVisible();
  await tapButton('guide.swapLanguages');
  await page.getByRole('textbox').fill('空いています');
  await tapButton('guide.translate');
  await expect(page.getByText('[Sample output]')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/サンプル出力|Sample output/)).toHaveCount(2);
});
