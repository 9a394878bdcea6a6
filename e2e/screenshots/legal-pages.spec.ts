import { API_URL } from '../support/environment.ts';
import { test } from '../support/fixtures.ts';
import { createMember, readSignInCode } from '../support/members.ts';

async function submitField(page, selector, text) {
  await page.locator(selector).fill(text);
  await page.getByRole('button').click();
}

test('privacy policy and account deletion on the web', async ({ page, request, locale, captureScreen }) => {
  const { email } = await createMember(request);
  await page.goto(`${API_URL}/privacy?lang=${locale}`);
  await captureScreen('web-privacy');
  await page.goto(`${API_URL}/delete-account?lang=${locale}`);
  await captureScreen('web-deletion-email');
  await submitField(page, '#email', email);
  await submitField(page, '#code', '1');
  await page.getByRole('alert').waitFor();
  await captureScreen('web-deletion-wrong-code');
  await submitField(page, '#code', await readSignInCode(request, email));
  await page.getByRole('status').waitFor();
  await captureScreen('web-deletion-done');
});
