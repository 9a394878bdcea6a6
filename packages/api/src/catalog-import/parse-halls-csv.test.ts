import { expect, it } from 'vitest';
import { parseHallsCsv } from './parse-halls-csv.ts';

const HEADER = 'name,address,lat,lng,open_time,close_time,slot_count';
const ROW = 'テストホール,東京都港区1-2,35.5,139.5,09:00,22:45,1200';

function parseText(text) {
  return parseHallsCsv({ name: 'halls.csv', text });
}

it.each([
  ['a clean file', `${HEADER}\n${ROW}`],
  ['CRLF, a title and empty rows', `ホール一覧,,\r\n\r\n${HEADER}\r\n,,,,,,\r\n${ROW}\r\n\r\n`],
  [
    'semicolons and decimal commas',
    `${HEADER.replaceAll(',', ';')}\nテストホール;東京都港区1-2;35,5;139,5;09:00;22:45;1200`,
  ],
  ['a postal code', `${HEADER}\n${ROW.replace('東京都', '〒100-0001 東京都')}`],
  [
    'a postal code beside a prefecture column',
    `${HEADER},prefecture\n${ROW.replace('東京都', '〒100-0001 東京都')},東京都`,
  ],
  ['times as on a sign', `${HEADER}\n${ROW.replace('09:00,22:45', 'AM9:00,午後10時45分')}`],
  ['a totals row', `${HEADER}\n${ROW}\n合計,,,,,,1200`],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  [
    'spreadsheet times and numbers',
    `${HEADER}\nテストホール,東京都港区1-2,35.5,139.5,9:00:00,10:45 PM,"1,200"`,
  ],
  [
    'Japanese headers and values',
    '店舗名,都道府県,住所,緯度,経度,開店時間,閉店時間,スロット台数\nﾃｽﾄﾎｰﾙ,東京,港区１－２,３５．５,139.5,9時,22時45分,１２００台',
  ],
])('reads %s', (_description, text) => {
  expect(parseText(text).halls).toMatchObject([
    {
      name: 'テストホール',
      prefecture: '東京都',
      address: '東京都港区1-2',
      lat: 35.5,
      lng: 139.5,
      openTime: '09:00',
      closeTime: '22:45',
      slotCount: 1200,
      pachinkoCount: null,
    },
  ]);
});

it('warns about an unknown column', () => {
  expect(parseText(`${HEADER},pachinco\n${ROW},80`).warnings).toEqual([
    'halls.csv: ignored the unknown column "pachinco"',
  ]);
});

it.each([
  [
    ROW.replace('35.5,139.5', '139.5,35.5'),
    'row 3, column lat: "139.5" must be decimal degrees within Japan',
  ],
  [ROW.replace('1200', '1.200'), 'row 3, column slot_count: "1.200" must be an integer'],
  [ROW.replace('1200', '1,200'), 'row 3, column 8: has no header'],
  [ROW.replace('22:45', 'late'), 'row 3, column close_time: "late" must be a time'],
  [ROW.replace('22:45', '9時'), 'row 3, column close_time: "09:00" equals open_time'],
  [ROW.replace('ホ', '\x07'), 'row 3, column name: "テスト\x07ール" must not contain control characters'],
  [ROW.replace('22:45', ''), 'row 3, column close_time: open_time and close_time must be given together'],
  [ROW.replace('テストホール', ''), 'row 3, column name: a value is required'],
  [ROW.replace('東京都', ''), 'row 3, column prefecture: a value is required'],
  [`${ROW}\n${ROW}`, 'row 4, column name: "テストホール" repeats row 3'],
  [`"${ROW}`, 'row 3: Quote Not Closed'],
])('rejects %j', (rows, expectedMessage) => {
  expect(() => parseText(`${HEADER}\n\n${rows}`)).toThrow(`halls.csv, ${expectedMessage}`);
});

it('rejects a file without a header', () => {
  expect(() => parseText(ROW)).toThrow('no header row');
});
