import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.ts';

test("a guest's report of an AI answer reaches a moderator, who closes it", async ({
  page,
  t,
  tapButton,
  openApp,
  signIn,
}) => {
  const id = randomUUID();
  const translation = {
    id,
    sourceText: 'こんにちは',
    text: `Answer ${id}`,
    lang: 'en',
    createdAt: new Date().toISOString(),
  };
  await openApp('/guide/translate', { 'guest/translations': [translation] });
  await tapButton('aiReports.title');
  await tapButton('aiReports.send');
  await expect(page.getByText(t('aiReports.sent'))).toBeVisible();

  await signIn({ role: 'moderator' });
  await openApp('/moderation');
  await page.getByRole('tab', { name: t('moderation.aiQueue') }).click();
  await expect(page.getByText(translation.text)).toBeVisible();
  await tapButton('aiReports.close');
  await expect(page.getByText(translation.text)).toBeHidden();
});
