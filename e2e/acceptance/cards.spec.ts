import {
  createOwnedPack,
  runWithoutStock,
  setDistanceFromHall,
  setMissionProgress,
} from '../support/cards.ts';
import { queryDatabase } from '../support/database.ts';
import { expect, test } from '../support/fixtures.ts';

function listRows(table, member) {
  return queryDatabase(`SELECT * FROM ${table} WHERE user_id = $1`, [member.id]);
}

test('check 9: a check-in 400 m from the hall is refused with the distance', async ({
  page,
  context,
  signIn,
  openApp,
  tapButton,
}) => {
  const member = await signIn();
  await setDistanceFromHall(context, 400);
  await openApp('/halls/sample_shinjuku');

  await tapButton('missions.checkIn');

  await expect(
    page.getByText('You are 400m from サンプルホール新宿. Get within 150m to check in.'),
  ).toBeVisible();
  expect(await listRows('checkins', member)).toEqual([]);
  expect(await listRows('mission_progress', member)).toEqual([]);
});

test('check 10: a claim without stock shows "Sold out" and adds no card', async ({
  page,
  signIn,
  openApp,
  tapButton,
}) => {
  const member = await signIn();
  await setMissionProgress(member, 'three-halls', 3, 'done');

  await runWithoutStock(async () => {
    await openApp('/cards');
    await tapButton('missions.claim');
    await expect(page.getByTestId('mission-three-halls').getByRole('alert')).toContainText('Sold out');
  });

  expect(await listRows('owned_packs', member)).toEqual([]);
  expect(await listRows('owned_cards', member)).toEqual([]);
  expect(await listRows('mission_progress', member)).toMatchObject([{ state: 'done' }]);
});

test('a check-in leads through the socket toast, a claim and an opening to three cards', async ({
  page,
  context,
  signIn,
  openApp,
  tapButton,
}) => {
  const member = await signIn();
  await setDistanceFromHall(context, 20);
  await openApp('/halls/sample_shinjuku');

  await tapButton('missions.checkIn');
  await expect(page.getByText('Mission complete:').first()).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Claim' }).first().click();
  await expect(page.getByText('Your pack is ready')).toBeVisible();
  for (const messageKey of [
    'cards.open',
    'cards.nextCard',
    'cards.nextCard',
    'cards.showResult',
    'cards.done',
  ])
    await tapButton(messageKey);
  await tapButton('common.back');
  await page.getByRole('tab', { name: 'Cards' }).click();

  await expect(page.getByRole('button', { name: /[1-3] of 12 collected/ })).toBeVisible();
  expect(await listRows('owned_cards', member)).toHaveLength(3);
});

test('an opening repeated after a restart shows the same cards', async ({
  page,
  signIn,
  openApp,
  tapButton,
}) => {
  async function revealCards() {
    await tapButton('cards.open');
    await expect(page.getByText('Added to your collection')).toBeVisible();
    return page.getByRole('button', { name: /^No\./ }).allInnerTexts();
  }
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(`/packs/${await createOwnedPack(await signIn())}`);
  const firstCards = await revealCards();

  await page.reload();

  expect(firstCards).toHaveLength(3);
  expect(await revealCards()).toEqual(firstCards);
});

test('a scripted push message shows a toast', async ({ page, signIn, openApp }) => {
  const script = [{ delayMs: 500, message: { type: 'newReply', postId: 'post', replyId: 'reply' } }];
  await page.addInitScript((pushScript) => Object.assign(globalThis, { pushScript }), script);
  await signIn();
  await openApp('/cards');

  await expect(page.getByText('Someone replied to your post')).toBeVisible();
});
