import models from '@rokuscope/shared/data/models.json';
import {
  formatCeilingCount,
  getCatalogLabel,
  getCeilingName,
  getCeilingReward,
  getCounterCaption,
  getHintGroupName,
  getHintMeaning,
  getShortModelName,
} from './catalog-labels';

const JAPANESE_PATTERN = /[ぁ-ヶ一-龥]/;
/** In half-width characters. */
const MAX_SHORT_NAME_WIDTH = 22;

const myJuggler = models.find(({ id }) => id === 'my-juggler-v');

describe.each(['ja', 'en'])('short names in %s', (language) => {
  const names = models.map((model) => getShortModelName(model, language));

  it('fit one line', () => {
    expect(names.filter((name) => name.replace(/[^ -~]/g, '..').length > MAX_SHORT_NAME_WIDTH)).toEqual([]);
  });

  it('are unique', () => {
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});

it('translates every counter name that three models share', () => {
  const labels = models.flatMap(({ counters = [] }) => counters.map(({ labelJa }) => labelJa));
  const commonLabels = labels.filter((label) => labels.filter((other) => other === label).length >= 3);
  const translations = commonLabels.map((labelJa) => getCatalogLabel({ labelJa }, 'en'));
  expect(translations.filter((text) => JAPANESE_PATTERN.test(text))).toEqual([]);
});

it.each([
  ['ぶどう', 'ko', '포도'],
  ['ART初当り', 'en', 'ART first hit'],
  ['456枚', 'es', '456 fichas'],
  ['金枠（全員集合）', 'en', 'Gold frame (Everyone together)'],
  ['波多野（青）', 'en', '波多野 (Blue)'],
  ['波多野（青）', 'ja', '波多野（青）'],
  ['乙女アタック', 'en', '乙女アタック'],
])('translates %j into %s', (labelJa, language, expected) => {
  expect(getCatalogLabel({ labelJa }, language)).toBe(expected);
});

it.each([
  ['サミートロフィー', 'Sammy trophy'],
  ['藤丸コイン', 'Trophy · 藤丸コイン'],
])('names the hint group %j', (nameJa, expected) => {
  expect(getHintGroupName({ kind: 'trophy', nameJa }, 'en')).toBe(expected);
});

it.each([
  [{ meaning: 'confirms', allowedSettings: [6] }, '設定6濃厚'],
  [{ meaning: 'confirms', allowedSettings: [5, 6] }, '設定5以上濃厚'],
  [{ meaning: 'confirms', allowedSettings: [2, 4, 6] }, '偶数設定濃厚'],
  [{ meaning: 'confirms', allowedSettings: [1, 3, 4, 5, 6] }, '設定2否定濃厚'],
  [{ meaning: 'confirms', allowedSettings: [2, 5, 6], isPresumed: true }, '設定2・5・6濃厚（推定）'],
  [{ meaning: 'suggestsSettings', suggestedSettings: [4, 5, 6], strength: 'strong' }, '設定4以上示唆（強）'],
  [{ meaning: 'suggestsOddAndHigh' }, '奇数・高設定示唆'],
  [{}, undefined],
])('describes the hint %j', (option, expected) => {
  expect(getHintMeaning(myJuggler, option, 'ja')).toBe(expected);
});

it.each([
  [{ countUnit: 'games', event: 'at' }, 1200, 'AT間天井 1,200G'],
  [{ countUnit: 'games', event: 'normalPlay' }, 999, 'ゲーム数天井 999G'],
  [{ countUnit: 'displayedGames', event: 'cz' }, 600, 'CZ間天井 液晶600G'],
  [{ countUnit: 'points', event: 'at', countUnitLabelJa: 'あべし' }, 1536, 'AT間天井 1,536あべし'],
  [{ countUnit: 'cycles', event: 'at' }, 6, '周期天井 6周期'],
  [{ countUnit: 'misses', event: 'cz' }, 7, 'CZスルー天井 7スルー'],
  [{ countUnit: 'koyaku', event: 'normalPlay', countUnitLabelJa: 'スイカ' }, 30, '小役回数天井 スイカ30回'],
])('describes the ceiling %j', (ceiling, count, expected) => {
  expect(`${getCeilingName(ceiling, 'ja')} ${formatCeilingCount(ceiling, count, 'ja')}`).toBe(expected);
});

it('translates the event of a miss ceiling', () => {
  const ceiling = { countUnit: 'misses', event: 'bonus', countUnitLabelJa: 'エピソードボーナス' };
  expect(getCeilingName(ceiling, 'en')).not.toMatch(JAPANESE_PATTERN);
});

it('says that a deferred reward needs another hit', () => {
  expect(getCeilingReward({ reward: 'at', isRewardDeferred: true }, 'en')).toBe('AT on the next hit');
});

it.each([
  ['grape', '払い出し8枚'],
  ['big', '約240枚'],
  ['soloReg', undefined],
])('captions the %s counter with its payout', (key, expected) => {
  const counter = myJuggler.counters.find((candidate) => candidate.key === key);
  expect(getCounterCaption(myJuggler, counter, 'ja')).toBe(expected);
});
