import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { createMember, readSignInCode } from '../support/members.ts';

test('the web page deletes an account with an emailed code', async ({ page, request }) => {
  const { email, headers } = await createMember(request);
  await page.goto(`${API_URL}/privacy?lang=en`);
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByLabel('The email address you sign in with').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeInput = page.getByLabel('The 6-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(request, email));
  await page.getByRole('button', { name: 'Delete my account permanently' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await request.get(`${API_URL}/me`, { headers })).status()).toBe(401);
});
