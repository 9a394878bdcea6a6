import { MAX_DIFF, MAX_GAMES, MAX_UNIT_NUMBER } from '@rokuscope/shared';
import Papa from 'papaparse';
import { createRandom } from '../../../../../../packages/shared/test/simulate-hall.js';
import { parseHallTable } from './parse-hall-table';

const RUN_COUNT = 400;
const FIELDS = ['unit', 'modelName', 'games', 'diff', 'big', 'reg'];
const MODEL_NAMES = [
  'マイジャグラーV',
  'スマスロ 北斗の拳 転生の章2',
  'Funky Juggler 2',
  "I'm Juggler EX",
  '沖ドキ!GOLD-30',
];
const HEADER_LABELS = {
  unit: ['台番', '台番号', 'machine_number', 'DABAN'],
  modelName: ['機種', '機種名', 'Machine Name'],
  games: ['G数', 'ｇ数', '回転数', '総回転数', '累計スタート', '累計ゲーム', 'G'],
  diff: ['差枚', '差枚数', 'Samai'],
  big: ['BB', 'bb回数'],
  reg: ['RB', 'RB回数'],
};
const NUMBER_FORMATS = [
  String,
  (value) => value.toLocaleString('en-US'),
  (value) => String(value).replace('-', '−'),
  (value) =>
    String(value).replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
];

function checkProperty(assertCase) {
  const random = createRandom(20_270_108);
  const getInteger = (min, max) => min + Math.floor(random() * (max - min + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];
  for (let run = 0; run < RUN_COUNT; run += 1) assertCase({ getInteger, pickItem });
}

function generateRows({ getInteger, pickItem }) {
  return Array.from({ length: getInteger(1, 12) }, (_, index) => ({
    unit: index * 200 + getInteger(1, 200),
    modelName: pickItem(MODEL_NAMES),
    games: getInteger(100, 12_000),
    diff: getInteger(-9000, 19_000),
    big: getInteger(0, 50),
    reg: getInteger(0, 50),
  }));
}

function formatCells({ pickItem }, rows, fields) {
  const formatNumber = pickItem(NUMBER_FORMATS);
  return rows.map((row) =>
    fields.map((field) => (field === 'modelName' ? row[field] : formatNumber(row[field]))),
  );
}

function shuffleItems({ getInteger }, items) {
  const remainingItems = [...items];
  return items.map(() => remainingItems.splice(getInteger(0, remainingItems.length - 1), 1)[0]);
}

it('reads the same rows from any saved form of a table with a header', () => {
  checkProperty((generator) => {
    const { pickItem } = generator;
    const rows = generateRows(generator);
    const fields = shuffleItems(generator, FIELDS);
    const records = [
      ...pickItem([[], [['サンプルホール 出玉データ'], ['']]]),
      fields.map((field) => pickItem(HEADER_LABELS[field])),
      ...formatCells(generator, rows, fields).flatMap((cells) =>
        pickItem([[cells], [cells, cells.map(() => '')]]),
      ),
    ];
    const format = {
      delimiter: pickItem([',', '\t', ';']),
      newline: pickItem(['\n', '\r\n', '\r']),
      quotes: pickItem([true, false]),
    };
    const text = pickItem(['', '\ufeff']) + Papa.unparse(records, format);

    expect({ text, rows: parseHallTable(text).rows }).toEqual({ text, rows });
  });
});

it('reads typed rows whichever separator each line uses', () => {
  checkProperty((generator) => {
    const rows = generateRows(generator);
    const text = formatCells(generator, rows, FIELDS)
      .map((cells) => {
        const separators = [' ', '  ', '\u3000', '\t', ', ', '、'];
        return cells.join(
          generator.pickItem(cells.join('').includes(',') ? separators : [...separators, ',']),
        );
      })
      .join('\n');

    expect({ text, rows: parseHallTable(text).rows }).toEqual({ text, rows });
  });
});

it('returns only valid rows for arbitrary text', () => {
  const fragments = [
    '\n',
    '\n',
    '\t',
    '\t',
    ',',
    ' ',
    '"',
    '\0',
    '-',
    '1',
    '250',
    '4,000',
    '1e9',
    '%',
    '台番',
    'G数',
    '差枚',
    '機',
  ];
  checkProperty(({ getInteger, pickItem }) => {
    const noise = Array.from({ length: getInteger(0, 150) }, () => pickItem(fragments)).join('');
    const { rows } = parseHallTable(pickItem(['', '台番\tG数\t差枚\n']) + noise);
    const invalidRows = rows.filter(
      ({ unit, games, diff }) =>
        !(
          unit >= 0 &&
          unit <= MAX_UNIT_NUMBER &&
          games >= 0 &&
          games <= MAX_GAMES &&
          Math.abs(diff) <= MAX_DIFF
        ),
    );

    expect(invalidRows).toEqual([]);
  });
});
