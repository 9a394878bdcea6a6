import { LANGUAGES } from '@rokuscope/shared';
import { hallAnalysis } from '@/i18n/messages/hall-analysis/hall-analysis';
import { COLUMN_FIELDS } from './columns';
import { parseHallTable } from './parse-hall-table';

const JUGGLER = 'マイジャグラーV';

function parseLines(lines, options) {
  return parseHallTable(lines.join('\n'), {
    today: '2027-01-22',
    isModelName: (name) => name === JUGGLER,
    ...options,
  });
}

function listModelNames(lines, options) {
  return parseLines(lines, options).rows.map(({ modelName }) => modelName);
}

describe('numbers', () => {
  describe.each([
    ['without a header', []],
    ['below a header', ['台番 機種 G数 差枚']],
  ])('%s', (_, headerLines) => {
    it.each([
      ['- 620', -620],
      ['ー　620', -620],
      ['▲ 1,350', -1350],
      ['+ 620', 620],
      ['±0', 0],
    ])('reads the typed diff %j', (text, diff) => {
      expect(parseLines([...headerLines, `102 ${JUGGLER} 3400 ${text}`]).rows).toEqual([
        { unit: 102, modelName: JUGGLER, games: 3400, diff },
      ]);
    });
  });

  it('reads a detached sign inside a cell', () => {
    expect(parseLines(['台番\tG数\t差枚', '102\t3400\t▲ 1,350']).rows).toMatchObject([{ diff: -1350 }]);
  });

  it('reads a dash before BB and RB as a missing diff', () => {
    expect(
      parseLines([`101 ${JUGGLER} 5000 -300 20 15`, `102 ${JUGGLER} 3400 - 12 10`]).rows[1],
    ).toMatchObject({
      diff: null,
      big: 12,
      reg: 10,
    });
  });

  it.each(['No.101', 'No. 101', '№101', '#101', '101番台'])('reads the unit number %j', (text) => {
    expect(parseLines([`${text} ${JUGGLER} 3400 -620`]).rows).toMatchObject([
      { unit: 101, modelName: JUGGLER },
    ]);
  });

  it('reads quoted cells that hold line breaks', () => {
    const lines = ['"台番号","累計スタート","BB回数","RB回数"', '"', '478', '","4977","17","14"'];
    expect(parseLines(lines).rows).toMatchObject([{ unit: 478, games: 4977, big: 17, reg: 14 }]);
  });
});

describe('headers', () => {
  it.each(LANGUAGES)("reads the app's own column names in %s", (language) => {
    const header = COLUMN_FIELDS.map((field) => hallAnalysis[field][language]).join('\t');
    expect(parseLines([header, '1\tA\t900\t-50\t3\t2\t2026/5/1\tB']).columns).toEqual(COLUMN_FIELDS);
  });

  it('prefers total games to the games since the last bonus', () => {
    expect(parseLines(['台番,回転数,総回転数', '101,88,5250']).rows).toMatchObject([{ games: 5250 }]);
  });
});

describe('model names', () => {
  const HEADER = '台番\tG数\t差枚';

  it.each(['データ一覧', '-----スポンサーリンク-----', '※差枚は推定値です'])(
    'keeps the model across %j',
    (text) => {
      expect(listModelNames([HEADER, JUGGLER, '1\t900\t-50', text, '2\t800\t70'])).toEqual([
        JUGGLER,
        JUGGLER,
      ]);
    },
  );

  it('asks about a heading that the catalogue lacks', () => {
    expect(
      parseLines([HEADER, JUGGLER, '1\t900\t-50', '新台のお知らせ', '2\t800\t70']).headingChoices,
    ).toEqual([{ name: '新台のお知らせ', isModel: true }]);
  });

  it('keeps the previous model when the player rejects a heading', () => {
    const lines = [HEADER, JUGGLER, '1\t900\t-50', '新台のお知らせ', '2\t800\t70'];
    const headingChoices = [{ name: '新台のお知らせ', isModel: false }];
    expect(listModelNames(lines, { headingChoices })).toEqual([JUGGLER, JUGGLER]);
  });

  it('prefers a catalogue name to the line below it', () => {
    expect(listModelNames([HEADER, JUGGLER, '本日の出玉', '1\t900\t-50'])).toEqual([JUGGLER]);
  });

  it.each([`${JUGGLER}（12台）`, `■${JUGGLER} 全12台`, `【${JUGGLER}】`])(
    'reads the heading %j',
    (heading) => {
      expect(listModelNames([heading, HEADER, '1\t900\t-50'])).toEqual([JUGGLER]);
    },
  );

  it.each([
    ['empty', '\t2\t800\t70'],
    ['omitted', '2\t800\t70'],
  ])('fills an %s merged model cell from the row above', (_, line) => {
    expect(listModelNames([`機種\t${HEADER}`, `${JUGGLER}\t1\t900\t-50`, line])).toEqual([JUGGLER, JUGGLER]);
  });
});

describe('dates and halls', () => {
  const TABLE = ['台番\tG数\t差枚', '1\t900\t-50'];

  function parseDateCell(cell) {
    return parseLines(['日付\t台番\tG数', `${cell}\t1\t900`]);
  }

  it.each(['2026/5/1', '2026-05-01 00:00:00', '2026年5月1日(金)', '2026.05.01', '20260501', '5/1', '5月1日'])(
    'reads the date %j',
    (cell) => {
      expect(parseDateCell(cell).rows).toMatchObject([{ date: '2026-05-01' }]);
    },
  );

  it('takes a missing year from the weekday', () => {
    expect(parseDateCell('5/1(木)').rows).toMatchObject([{ date: '2025-05-01' }]);
  });

  it.each([
    ['01/05/2026', 'invalidDate'],
    ['2026/2/30', 'invalidDate'],
    ['2027/1/23', 'futureDate'],
  ])('skips a row dated %j as %s', (cell, reason) => {
    expect(parseDateCell(cell)).toMatchObject({ rows: [], skippedLines: [{ reason, cell }] });
  });

  it('finds a date column without a header', () => {
    expect(parseLines([`2026/5/1,1,${JUGGLER},900,-50`, `2026/5/2,1,${JUGGLER},800,70`]).days).toHaveLength(
      2,
    );
  });

  it.each(['8/23(日) 見本ホール', '2026/08/23 見本ホール データまとめ', '見本ホール 2026年8月23日'])(
    'reads the hall and date of the title %j',
    (title) => {
      expect(parseLines(['メニュー', title, ...TABLE]).rows).toMatchObject([
        { date: '2026-08-23', hallName: '見本ホール' },
      ]);
    },
  );

  it("ignores a page's publication date below its title", () => {
    expect(parseLines(['8/23(日) 見本ホール', '2026年8月24日', ...TABLE]).rows).toMatchObject([
      { date: '2026-08-23' },
    ]);
  });

  it('ignores the links to other halls between two pages', () => {
    const lines = ['8/23(日) 見本ホール', ...TABLE, '8/23(日) ほかのホール', '8/24(月) 見本ホール', ...TABLE];
    expect(parseLines(lines).rows).toMatchObject([
      { date: '2026-08-23', hallName: '見本ホール' },
      { date: '2026-08-24', hallName: '見本ホール' },
    ]);
  });
});
