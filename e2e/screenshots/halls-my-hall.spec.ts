import { randomUUID } from 'node:crypto';
import { buildHallAnalysis, STRONG_ROWS } from '../../apps/app/test/hall-analyses.ts';
import { DAY_MS, getTokyoDate } from '../../packages/shared/src/tokyo-day.ts';
import { expect, test } from '../support/fixtures.ts';
import { SHINJUKU, waitForMap } from '../support/halls.ts';
import { buildPlaySession } from '../support/play-sessions.ts';

const LISTED_HALL = { hallId: 'sample_shinjuku', hallName: 'サンプルホール新宿' };
const PRIVATE_HALL = { hallId: 'private_1', hallName: 'サンプル新宿' };

/** Returns the last `dayCount` days. Those that end in 7 are busy. */
function buildDays(hall, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = getTokyoDate(new Date(Date.now() - (index + 1) * DAY_MS));
    const totals = date.endsWith('7') ? {} : { games: 3000, diff: -300, big: 10, reg: 8 };
    return buildHallAnalysis({ ...hall, date, rows: STRONG_ROWS.map((row) => ({ ...row, ...totals })) });
  });
}

function buildRecords(hall) {
  const note = {
    id: randomUUID(),
    eventDayDigits: [7],
    otherEventDays: '第1土曜',
    lotteryTime: '09:30',
    rates: '46枚貸し 5.2枚交換',
    dataUrl: 'https://example.com/',
    text: '地下の角台が強め。',
  };
  return {
    'guest/hall-notes': [{ ...note, ...hall }],
    'guest/hall-favorites': [{ id: randomUUID(), ...LISTED_HALL }],
    'guest/hall-analyses': [...buildDays(LISTED_HALL, 30), ...buildDays(PRIVATE_HALL, 2)],
    'guest/play-sessions': [
      buildPlaySession({ ...hall, status: 'ended', investment: 8000, payout: 1240, settlement: 'store' }),
    ],
  };
}

test.use({ permissions: ['geolocation'], geolocation: SHINJUKU });

test('a listed hall with records', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp(`/halls/${LISTED_HALL.hallId}`, buildRecords(LISTED_HALL));
  await page.getByText(t('myHall.likelyEvent', { date: '' })).waitFor();
  await captureScreen('my-hall');
  await tapButton('myHall.editNote');
  await captureScreen('my-hall-note');
  await tapButton('myHall.deleteNote');
  await captureScreen('my-hall-delete-note');
});

test('linking a private hall', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/halls', buildRecords(PRIVATE_HALL));
  await tapButton('halls.favorites');
  await waitForMap(page);
  await captureScreen('my-hall-favorites');
  await page.getByRole('button', { name: PRIVATE_HALL.hallName }).click();
  await captureScreen('my-hall-private');
  await tapButton('myHall.link');
  await page.getByRole('dialog').getByRole('button', { name: LISTED_HALL.hallName }).last().click();
  await captureScreen('my-hall-link');
  await tapButton('myHall.moveRecords');
  await captureScreen('my-hall-link-days');
  await tapButton('hallInput.merge');
  await expect(page.getByRole('button', { name: t('missions.checkIn') })).toBeVisible();
  await page.getByText(t('myHall.likelyEvent', { date: '' })).waitFor();
  await captureScreen('my-hall-linked');
});
