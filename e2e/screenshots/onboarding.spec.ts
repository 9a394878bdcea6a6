import { expect, test } from '../support/fixtures.ts';

test('onboarding', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('onboarding.question'))).toBeVisible();
  await captureScreen('onboarding');
});
