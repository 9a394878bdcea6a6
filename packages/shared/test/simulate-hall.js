/** A seeded simulation of a hall's day, shared by tests and benchmarks. */

const TYPICAL_SHARES = [0.25, 0.29, 0.33, 0.08, 0.04, 0.01];
const BLOCK_GAMES = 500;
const MAX_BLOCK_COUNT = 17;
const BONUS_MEDALS = { big: 240, reg: 96 };
const AT_DENOMINATOR = 400;
const AT_MEAN_MEDALS = 650;

/** Returns a Lehmer generator of values in (0, 1). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

export function sampleSetting(random, shares = TYPICAL_SHARES) {
  let remainder = random();
  return shares.findIndex((share) => (remainder -= share) <= 0) + 1 || 6;
}

function samplePoisson(random, mean) {
  let count = 0;
  for (let product = random(); product > Math.exp(-mean); product *= random()) count += 1;
  return count;
}

/** Adds one block's bonuses to `row`, and returns their medals minus the expectation. */
function playBlock(random, model, settingIndex, row) {
  if (model.gameBasis === 'normalGames') {
    const mean = BLOCK_GAMES / AT_DENOMINATOR;
    let medals = -mean * AT_MEAN_MEDALS;
    for (let count = samplePoisson(random, mean); count > 0; count -= 1) {
      row.big += 1;
      medals -= Math.log(random()) * AT_MEAN_MEDALS;
    }
    return medals;
  }
  let medals = 0;
  for (const { role, denominators } of model.counters.filter((counter) => counter.role !== 'koyaku')) {
    const mean = BLOCK_GAMES / denominators[settingIndex];
    const count = samplePoisson(random, mean);
    row[role] += count;
    medals += (count - mean) * BONUS_MEDALS[role];
  }
  return medals;
}

/** Simulates one unit's day. Play stops with a higher probability while the unit's diff is negative. */
function simulateUnit(random, model, unit, setting) {
  const settingIndex = model.settings.findLastIndex((candidate) => candidate <= setting);
  const expectedDiff = (model.payoutRates[settingIndex] / 100 - 1) * 3 * BLOCK_GAMES;
  const row = { unit, modelName: model.name, games: Math.floor(random() * 50), diff: 0, big: 0, reg: 0 };
  for (let blockCount = 0; blockCount < MAX_BLOCK_COUNT; blockCount += 1) {
    row.games += BLOCK_GAMES;
    row.diff += Math.round(expectedDiff + playBlock(random, model, settingIndex, row));
    if (random() < (row.diff < 0 ? 0.12 : 0.03)) break;
  }
  return row;
}

/** `banks` lists [model, unitCount] in floor order. `getSetting(unit, model)` may force a unit's setting. */
export function simulateHallDay(random, banks, getSetting = () => undefined) {
  let unit = 100;
  return banks.flatMap(([model, unitCount]) =>
    Array.from({ length: unitCount }, () => {
      unit += 1;
      return simulateUnit(random, model, unit, getSetting(unit, model) ?? sampleSetting(random));
    }),
  );
}

/** Formats `rows` as a data site's table. */
export function formatHallTable(rows) {
  const lines = rows.map(({ modelName, unit, games, diff, big, reg }) =>
    [modelName, unit, diff.toLocaleString('en-US'), games.toLocaleString('en-US'), big, reg].join('\t'),
  );
  return ['機種\t台番\t差枚\tG数\tBB\tRB', ...lines].join('\n');
}
