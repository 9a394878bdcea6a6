/** Each topic's steps in order. A topic or step id is also its key in the guide's message catalogue. */
export const GUIDE_TOPICS = {
  firstVisit: [
    'firstVisit.enter',
    'firstVisit.rate',
    'firstVisit.seat',
    'firstVisit.finish',
    'firstVisit.refund',
  ],
  howToPlay: ['howToPlay.borrow', 'howToPlay.bet', 'howToPlay.lever', 'howToPlay.stop', 'howToPlay.bonus'],
  pachinko: ['pachinko.borrow', 'pachinko.handle', 'pachinko.spin', 'pachinko.jackpot', 'pachinko.finish'],
  queues: ['queues.join', 'queues.belongings', 'queues.enter'],
  lottery: ['lottery.time', 'lottery.draw', 'lottery.lineUp'],
  cardUnits: ['cardUnits.side', 'cardUnits.count', 'cardUnits.eject', 'cardUnits.refund'],
  prohibitedActs: [
    'prohibitedActs.damage',
    'prohibitedActs.alcohol',
    'prohibitedActs.medals',
    'prohibitedActs.theft',
  ],
  holdingSeat: ['holdingSeat.occupied', 'holdingSeat.single', 'holdingSeat.break'],
  callingStaff: ['callingStaff.button', 'callingStaff.finished', 'callingStaff.sevens'],
  prizes: ['prizes.receipt', 'prizes.counter', 'prizes.cash'],
  age: ['age.entry', 'age.prizes'],
  smoking: ['smoking.indoors', 'smoking.room'],
  photography: ['photography.ask', 'photography.people'],
} as const;

export type GuideTopicId = keyof typeof GUIDE_TOPICS;
export type GuideStepId = (typeof GUIDE_TOPICS)[GuideTopicId][number];

export const GUIDE_TOPIC_IDS = Object.keys(GUIDE_TOPICS) as GuideTopicId[];
export const BASIC_TOPIC_IDS: GuideTopicId[] = ['firstVisit', 'howToPlay', 'pachinko'];
export const MANNERS_TOPIC_IDS = GUIDE_TOPIC_IDS.filter((topicId) => !BASIC_TOPIC_IDS.includes(topicId));

export const STAFF_PHRASE_IDS = [
  'howToPlay',
  'isFree',
  'lottery',
  'malfunction',
  'mealBreak',
  'finish',
  'prizeCounter',
  'exchange',
  'refund',
  'lostCard',
  'photo',
  'restroom',
] as const;

/** `kana` is spoken instead of `label`, whose kanji have several readings. */
export const HALL_BUTTONS = [
  { id: 'lend', label: '貸出', kana: 'かしだし', romaji: 'kashidashi', tone: 'success' },
  { id: 'eject', label: '返却', kana: 'へんきゃく', romaji: 'henkyaku', tone: 'warning' },
  { id: 'count', label: '計数', kana: 'けいすう', romaji: 'keisū', tone: 'info' },
  { id: 'refund', label: '精算', kana: 'せいさん', romaji: 'seisan', tone: 'secondary' },
  { id: 'call', label: '呼出', kana: 'よびだし', romaji: 'yobidashi', tone: 'primary' },
] as const;
