import { randomUUID } from 'node:crypto';
import { queryDatabase } from './database.ts';
import { API_URL } from './environment.ts';

const STRICT = { failOnStatusCode: true };

export function generateEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(request, email) {
  const response = await request.get(`${API_URL}/dev/mail`, { ...STRICT, params: { to: email } });
  return (await response.json()).text.match(/\d{6}/)[0];
}

/** Registers a new member through the API. */
export async function createMember(request, { role = 'member', banned = false, displayName } = {}) {
  const email = generateEmail();
  await request.post(`${API_URL}/auth/request-code`, { ...STRICT, data: { email } });
  const code = await readSignInCode(request, email);
  const response = await request.post(`${API_URL}/auth/verify`, { ...STRICT, data: { email, code } });
  const { token, user: newUser } = await response.json();

  const user = { ...newUser, role, banned, displayName: displayName ?? newUser.displayName };
  await queryDatabase('UPDATE users SET role = $2, banned = $3, display_name = $4 WHERE id = $1', [
    user.id,
    role,
    banned,
    user.displayName,
  ]);
  return { id: user.id, email, token, user, headers: { Authorization: `Bearer ${token}` } };
}

export async function submitEmail({ page, t }, email) {
  await page.getByRole('textbox', { name: t('account.email') }).fill(email);
  await page.getByRole('button', { name: t('account.sendCode') }).click();
}

/** Types `code`, by default the one that was mailed to `email`. */
export async function submitCode({ page, t }, email, code) {
  const input = page.getByRole('textbox', { name: t('account.codeLabel') });
  await input.waitFor();
  await input.fill(code ?? (await readSignInCode(page.request, email)));
}
