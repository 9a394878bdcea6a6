import { parseHallTable } from './parse-hall-table';

const HEADER = '機種\t台番\t差枚\tG数\t出率';
const FIRST_LINE = 'マイジャグラーV\t101\t1,200\t5,000\t108%';
const SECOND_LINE = 'スマスロ 北斗の拳\t102\t-300\t2,000\t95%';
const EXPECTED_ROWS = [
  { unit: 101, modelName: 'マイジャグラーV', games: 5000, diff: 1200 },
  { unit: 102, modelName: 'スマスロ 北斗の拳', games: 2000, diff: -300 },
];

function parseLines(lines, options) {
  return parseHallTable(lines.join('\n'), options);
}

function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${index}\tサンプル機\t5000\t-300`);
}

describe('formats', () => {
  it.each([
    ['a table with a header', [HEADER, FIRST_LINE, SECOND_LINE]],
    [
      'a whole page',
      [
        'HOME »東京都',
        '"全台データ',
        HEADER,
        FIRST_LINE,
        HEADER,
        SECOND_LINE,
        '☆サンプル機',
        '  1\t8/8(土) サンプル店\t東京都\t+1,220',
      ],
    ],
    ['a selection that starts above a repeated header', [FIRST_LINE, HEADER, SECOND_LINE]],
    [
      'model headings',
      [
        '台番号\tG数\t差枚',
        '◎マイジャグラーV',
        '101\t5,000\t+1,200',
        'スマスロ 北斗の拳',
        '102\t2,000\t-300',
      ],
    ],
    [
      'a heading above each header',
      [
        'マイジャグラーV',
        '台番,G数,差枚',
        '101,5000,1200',
        'スマスロ 北斗の拳',
        '台番,差枚,G数',
        '102,-300,2000',
      ],
    ],
    [
      'CSV with quoted numbers and line breaks',
      [
        'machine_number,machine_name,G,samai',
        '"\n0101\n",ﾏｲｼﾞｬｸﾞﾗｰV,"5,000","1,200"',
        '102,スマスロ 北斗の拳,2000,-300',
      ],
    ],
    [
      'summaries around the units',
      [
        '機種\t平均差枚\t平均G数\t勝率',
        'マイジャグラーV\t450\t3,500\t1/2',
        HEADER,
        FIRST_LINE,
        SECOND_LINE,
        '平均\t\t450\t3,500\t104%',
        '末尾\t台数\t平均差枚\t平均G数',
        '1\t30\t450\t3,500',
      ],
    ],
    [
      'typed rows with spaces',
      ['101 マイジャグラーV 5,000G 1,200枚', '１０２　スマスロ　北斗の拳　２０００　ー３００'],
    ],
    ['typed rows with commas', ['101, マイジャグラーV, 5,000, 1,200', '102, スマスロ 北斗の拳, 2,000, −300']],
    [
      'typed rows with mixed separators',
      ['101、マイジャグラーV、5000、1200', '102 スマスロ 北斗の拳 2000 －300'],
    ],
    [
      'a full-width thousands separator in CSV',
      ['101,マイジャグラーV,５，０００,１，２００', '102,スマスロ 北斗の拳,2000,-300'],
    ],
  ])('reads %s without a warning', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({ rows: EXPECTED_ROWS, warnings: [] });
  });

  it('keeps a number that ends a typed name', () => {
    expect(parseLines(['7 Funky Juggler 2 5000 -300', '8 Funky Juggler 2 6000 900 25 20']).rows).toEqual([
      { unit: 7, modelName: 'Funky Juggler 2', games: 5000, diff: -300 },
      { unit: 8, modelName: 'Funky Juggler 2', games: 6000, diff: 900, big: 25, reg: 20 },
    ]);
  });

  it('does not take 最大持玉 for diff or BB確率 for BB', () => {
    const { rows } = parseLines([
      '台番号,累計スタート,BB確率,BB回数,RB回数,最大持玉',
      '478,4000,1/250.0,16,14,1100',
    ]);
    expect(rows).toEqual([{ unit: 478, modelName: '', games: 4000, diff: null, big: 16, reg: 14 }]);
  });

  it.each(['-', '--', ''])('reads %j as an unplayed unit', (cell) => {
    const { rows } = parseLines([HEADER, FIRST_LINE, `サンプル機\t103\t${cell}\t${cell}\t${cell}`]);
    expect(rows[1]).toEqual({ unit: 103, modelName: 'サンプル機', games: 0, diff: null });
  });

  it.each([
    [true, 'マイジャグラーV'],
    [false, ''],
  ])(
    'when isModelName returns %s, the title above the header gives the model %j',
    (isModelName, expectedName) => {
      const { rows } = parseLines(['マイジャグラーV', '台番,G数,差枚', '101,5000,1200'], {
        isModelName: () => isModelName,
      });
      expect(rows[0].modelName).toBe(expectedName);
    },
  );
});

describe('without a header', () => {
  const UNSIGNED_LINE = 'マイジャグラーV\t101\t1,200\t5,000';

  it.each([
    ['its signs', [UNSIGNED_LINE, 'スマスロ 北斗の拳\t102\t-300\t2,000']],
    ['the payout rate', [FIRST_LINE]],
  ])('finds diff before games by %s, and says so', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({
      rows: EXPECTED_ROWS.slice(0, lines.length),
      warnings: [{ code: 'inferredColumns' }],
    });
  });

  it('warns when only the typed order distinguishes games from diff', () => {
    expect(parseLines(['101 マイジャグラーV 5000 1200'])).toMatchObject({
      rows: [EXPECTED_ROWS[0]],
      warnings: [{ code: 'assumedColumns' }],
    });
  });

  it('reads no row when nothing distinguishes games from diff', () => {
    expect(parseLines([UNSIGNED_LINE])).toMatchObject({ rows: [], warnings: [{ code: 'ambiguousColumns' }] });
  });

  it('applies a corrected mapping', () => {
    expect(parseLines([UNSIGNED_LINE], { columns: ['modelName', 'unit', 'diff', 'games'] })).toMatchObject({
      rows: [EXPECTED_ROWS[0]],
      warnings: [],
    });
  });
});

describe('warnings', () => {
  it.each([
    ['103,サンプル機,5.000,100', 'invalidNumber'],
    ['about 103,サンプル機,5000,100', 'invalidNumber'],
    ['103,サンプル機,-5000,100', 'outOfRange'],
    ['103,サンプル機,5000,1,200', 'cellCount'],
    ['103,5000,100', 'cellCount'],
    ['103,サンプル機,,100', 'missingValue'],
    ['103,サンプル機,10,100,9,9', 'bonusesExceedGames'],
    ['101,サンプル機,4000,100', 'duplicateUnit'],
  ])('skips %j as %s', (line, reason) => {
    expect(
      parseLines(['台番,機種,G数,差枚,BB,RB', '101,サンプル機,5000,-300,10,10', '', line]),
    ).toMatchObject({
      rows: [{ unit: 101, games: 5000 }],
      skippedLines: [{ lineNumber: 4, reason }],
      warnings: [{ rowCount: 1 }],
    });
  });

  it.each([
    ['maskedDiffs', ['1', '-1', '0']],
    ['largelyMissingDiffs', ['900', '', '']],
    ['absentDiffs', ['', '', '']],
  ])('reports %s', (code, diffs) => {
    const lines = diffs.map((diff, index) => `${index},サンプル機,3000,${diff}`);
    expect(parseLines(['台番,機種,G数,差枚', ...lines]).warnings).toMatchObject([{ code }]);
  });

  it('asks for the columns when the header lacks games', () => {
    expect(parseLines(['台番,機種,稼働,差枚', '101,サンプル機,5000,-300']).warnings).toEqual([
      { code: 'missingColumns' },
    ]);
  });
});

describe('limits', () => {
  it('reads 30,000 rows of several days', () => {
    const lines = ['2026/5/1', '2026/5/2'].flatMap((date) =>
      createLines(15_000).map((line) => `${date}\t${line}`),
    );
    expect(parseLines(lines).rows).toHaveLength(30_000);
  });

  it('keeps quoted line breaks and line numbers throughout a long text', () => {
    const lines = Array.from({ length: 9000 }, (_, index) => `"\n${index}\n",5000,-300`);
    const { rows, skippedLines } = parseLines(['台番,G数,差枚', ...lines, '9000,5.000,0']);
    expect(rows).toHaveLength(9000);
    expect(skippedLines).toMatchObject([{ lineNumber: 27_002 }]);
  });

  it('rejects more than 500,000 lines', () => {
    expect(parseHallTable('1\n'.repeat(500_001)).warnings).toEqual([{ code: 'tooManyRows' }]);
  });

  it('rejects more than 50 halls', () => {
    const lines = Array.from({ length: 51 }, (_, index) => `Hall ${index},1,5000`);
    expect(parseLines(['店舗,台番,G数', ...lines]).warnings).toEqual([{ code: 'tooManyHalls' }]);
  });

  it('rejects 20,001 rows of one day', () => {
    expect(parseLines(createLines(20_001))).toMatchObject({ rows: [], warnings: [{ code: 'tooManyRows' }] });
  });

  it('rejects more than 60 MB of UTF-8', () => {
    expect(parseHallTable('あ'.repeat(21_000_000)).warnings).toEqual([{ code: 'textTooLarge' }]);
  });
});
