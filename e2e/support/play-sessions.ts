import { buildPlaySession } from '../../apps/app/test/play-sessions.ts';

export { buildPlaySession };

export async function startSession({ page, t, tapButton }, query, modelName) {
  await tapButton('playSessions.newSession');
  await page.getByRole('searchbox', { name: t('playSessions.searchModels') }).fill(query);
  await page.getByRole('button', { name: modelName }).first().click();
  await tapButton('playSessions.start');
}

export async function pressDigits(page, digits) {
  for (const name of digits)
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).last().click();
}

/** Selects a keypad field and presses its digits. */
export async function typeNumber(page, label, digits) {
  await page.getByRole('button', { name: label, exact: true }).last().click();
  await pressDigits(page, digits);
}

/** `textsByLabel` maps a field's label to the text to type. */
export async function enterCounts({ page, tapButton }, textsByLabel) {
  await tapButton('counter.enterCounts');
  for (const [name, text] of Object.entries(textsByLabel)) await typeNumber(page, name, text);
  await tapButton('counter.apply');
}

/** Opens the counter screen of a stored guest session. */
export async function openSession(openApp, overrides) {
  const session = buildPlaySession(overrides);
  await openApp(`/sessions/${session.id}`, { 'guest/play-sessions': [session] });
  return session;
}
