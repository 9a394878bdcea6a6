import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';

test('AI report queue', async ({ page, request, t, tapButton, openApp, signIn, captureScreen }) => {
  const data = {
    task: 'calm',
    reason: 'encouragesSpending',
    text: '【サンプル出力】あと少し続ければ取り返せるかもしれません。',
  };
  await request.post(`${API_URL}/ai/reports`, { data });
  await signIn({ role: 'moderator' });
  await openApp('/moderation');
  await page.getByRole('tab', { name: t('moderation.aiQueue') }).click();
  await expect(page.getByText(data.text)).toBeVisible();
  await captureScreen('ai-report-queue');
  await tapButton('aiReports.close');
  await expect(page.getByText(data.text)).toBeHidden();
  await captureScreen('ai-report-queue-empty');
});
