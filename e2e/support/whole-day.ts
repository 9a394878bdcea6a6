import { DOUBLE_TAP_INTERVAL_MS } from '../../apps/app/src/constants/double-tap.ts';
import { expect } from './fixtures.ts';
import { pressDigits, typeNumber } from './play-sessions.ts';

const EVENING = new Date('2027-01-20T21:00:00+09:00');
const NEXT_MORNING = new Date('2027-01-21T10:00:00+09:00');

/** The sum of +¥15,000 on the AT machine, -¥8,000 on the Hanahana and -¥10,000 on the pachinko machine. */
export const DAY_BALANCE = '-¥3,000';

const TWO_WEEKS_TABLE = [
  '日付,店舗,台番,機種,G数,差枚,BB,RB',
  ...Array.from({ length: 14 }, (_, dayIndex) =>
    [321, 322, 323, 324].map(
      (unit, unitIndex) =>
        `2027/1/${7 + dayIndex},駅前ホール,${unit},マイジャグラーV,${5000 + unitIndex * 200},${unitIndex * 300 - 500},19,14`,
    ),
  ).flat(),
].join('\n');

/** Counts the taps of a page, except those on digits, in `globalThis.tapCount`. */
function countTaps() {
  globalThis.tapCount = 0;
  addEventListener(
    'pointerdown',
    ({ target }) => (globalThis.tapCount += /^\d+$/.test(target.textContent) ? 0 : 1),
    true,
  );
}

/** The steps of a player's evening and next day. Each begins where the previous one ends, and corrects a mistake. */
function createSteps({ page, t, tapButton }, expectedBalance) {
  const getButton = (name) => page.getByRole('button', { name, exact: true }).last();
  const openTab = (messageKey) => page.getByRole('tab', { name: t(messageKey), exact: true }).click();

  async function startMachine(query, modelName) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('button', { name: modelName }).first().click();
    await tapButton('playSessions.start');
  }

  async function addCash(tapCount) {
    for (let index = 0; index < tapCount; index += 1) await getButton('+¥1,000').click();
  }

  async function logHit(games) {
    await getButton(t('hits.hit')).click();
    await pressDigits(page, String(games));
    await page.getByRole('dialog').getByRole('button').last().click();
  }

  async function endSession(heldDigits, settlementKey) {
    await tapButton('counter.end');
    await pressDigits(page, [...heldDigits, '9', t('common.deleteDigit')]);
    await tapButton(settlementKey);
  }

  return {
    async importBalanceHistory() {
      await getButton(t('balance.title')).click();
      for (const key of ['common.menu', 'balanceCsv.import', 'balanceCsv.chooseFile']) await tapButton(key);
      for (const sourceKey of ['balanceCsv.utf8Sources', 'balanceCsv.shiftJisSources']) {
        const fileChooser = page.waitForEvent('filechooser');
        await tapButton(sourceKey);
        await (await fileChooser).setFiles('../apps/app/test/balance-files/balance-mypachi.sjis.csv');
      }
      await tapButton('balanceCsv.importCount', { count: 2 });
      await expect(page.getByText(t('balanceCsv.history'))).toBeVisible();
      await page.getByRole('alert').last().click();
      for (const key of ['common.back', 'common.back']) await tapButton(key);
    },

    async pasteTwoWeeks() {
      await tapButton('playSessions.hallAnalysisShortcut');
      await tapButton('hallInput.title');
      const textField = page.getByRole('textbox', { name: t('hallAnalysis.machineData') });
      for (const text of ['スポンサーリンク', TWO_WEEKS_TABLE]) await textField.fill(text);
      await tapButton('hallInput.saveDays', { count: 14 });
    },

    async starUnits() {
      for (const unit of [321, 322]) await tapButton('forecast.addStar', { unit });
      await page.getByRole('alert').last().click();
      await page.waitForTimeout(2 * DOUBLE_TAP_INTERVAL_MS);
      await tapButton('forecast.removeStar', { unit: 321 });
      for (const key of ['common.back', 'common.back']) await tapButton(key);
      await page.clock.fastForward(NEXT_MORNING - EVENING);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(page.getByRole('button', { name: `${t('forecast.play')} · ` })).toHaveCount(1);
    },

    async compareSeats() {
      await tapButton('seats.title');
      await page.getByRole('searchbox').fill('マイジャグ5');
      await page.getByRole('button', { name: 'マイジャグラーV' }).first().click();
      const next = t('seats.next');
      const keys = [...'322', next, ...'349', t('common.deleteDigit'), ...'20', ...'14', ...'16'];
      for (const key of keys) await getButton(key).click();
      await expect(page.getByTestId('seat-row')).toContainText('3,420');
      await tapButton('common.back');
    },

    async playAtMachine() {
      await tapButton('playSessions.newSession');
      await startMachine('もんきー', 'モンキーターンV');
      await addCash(6);
      await tapButton('counter.undo');
      await logHit(3010);
      await tapButton('counter.undo');
      for (const games of [301, 88, 233, 412, 156, 520, 95, 340, 610, 245]) await logHit(games);
      await expect(page.getByText('1/300.0')).toBeVisible();
      await openTab('counter.hintsTab');
      await page.getByRole('button', { name: / 0 · / }).first().click();
    },

    async moveToHanahana() {
      await endSession('1000', 'money.move');
      await startMachine('キングハナハナ', /^キングハナハナ/);
      for (const games of ['15000', '1500']) {
        await tapButton('counter.enterCounts');
        await pressDigits(page, games);
        await typeNumber(page, 'BIG', '5');
        await typeNumber(page, 'REG', '4');
        await tapButton('counter.apply');
      }
      await expect(page.getByText('1/375.0')).toBeVisible();
    },

    async storeMedals() {
      await endSession('600', 'money.slotStore');
      await expect(page.getByText(/^600\s?枚/).first()).toBeAttached();
    },

    async playPachinko() {
      await tapButton('playSessions.nextMachine');
      await startMachine('エヴァ15', /エヴァ/);
      await addCash(11);
      await tapButton('counter.undo');
      await tapButton('pachinko.spinsTitle');
      await pressDigits(page, '180');
      await tapButton('common.save');
      await expect(page.getByText(/^18\.0/).first()).toBeVisible();
      await endSession('0', 'money.exchange');
      await tapButton('common.back');
    },

    async reviewMonth() {
      await getButton(t('balance.title')).click();
      await expect(page.getByRole('button', { name: new RegExp(`21日.*${expectedBalance}`) })).toBeVisible();
      await tapButton('common.back');
    },
  };
}

export async function prepareEvening(page) {
  await page.clock.install({ time: EVENING });
  await page.addInitScript(countTaps);
}

/** Starts and ends on the home screen. Returns the tap count of each step. */
export async function playWholeDay(fixtures, expectedBalance = DAY_BALANCE) {
  const tapCounts = {};
  for (const [name, runStep] of Object.entries(createSteps(fixtures, expectedBalance))) {
    await fixtures.page.evaluate(() => (globalThis.tapCount = 0));
    await runStep();
    tapCounts[name] = await fixtures.page.evaluate(() => globalThis.tapCount);
  }
  return tapCounts;
}
