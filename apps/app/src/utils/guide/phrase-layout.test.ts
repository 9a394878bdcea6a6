import { STAFF_PHRASE_IDS } from '@/constants/guide';
import { guide } from '@/i18n/messages';
import { getPhraseFontSize, splitPhrase } from './phrase-layout';

/** The line width on a phone that is 320 points wide. */
const LINE_WIDTH = 248;

it.each([
  ['初めてです。遊び方を教えてください。', [['初めてです。'], ['遊び方を', '教えてください。']]],
  ['カードを取り忘れました。', [['カードを', '取り忘れました。']]],
  ['精算機はどこですか？', [['精算機は', 'どこですか？']]],
  ['自分の台を撮影してもいいですか？', [['自分の', '台を', '撮影してもいいですか？']]],
  ['Is it free?', [['Is ', 'it ', 'free?']]],
  ['카드를 두고 왔어요.', [['카드를 ', '두고 ', '왔어요.']]],
])('splits %j between words', (text, expected) => {
  expect(splitPhrase(text)).toEqual(expected);
});

it.each(STAFF_PHRASE_IDS)('fits every word of the phrase %s on one line', (id) => {
  const text = guide[`phrase.${id}`].ja;
  const maxWordLength = Math.max(
    ...splitPhrase(text)
      .flat()
      .map(({ length }) => length),
  );
  expect(maxWordLength * getPhraseFontSize(text, LINE_WIDTH)).toBeLessThan(LINE_WIDTH);
});
