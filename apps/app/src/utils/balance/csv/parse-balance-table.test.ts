import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runToCompletion } from '@rokuscope/shared';
import { decodeTextInSteps } from '@/utils/decode-text';
import { MAX_BALANCE_LINES, parseBalanceTableInSteps } from './parse-balance-table';

const HEADER = '日付,投資,回収';

function parseBalanceTable(text, options) {
  return runToCompletion(parseBalanceTableInSteps(text, options));
}

function parseFile(fileName) {
  const bytes = readFileSync(
    path.join(__dirname, '../../../../test/balance-files', `balance-${fileName}.csv`),
  );
  const encoding = fileName.endsWith('.sjis') ? 'shift_jis' : 'utf-8';
  return parseBalanceTable(runToCompletion(decodeTextInSteps(bytes, encoding)));
}

function parseLines(lines, options) {
  return parseBalanceTable(lines.join('\n'), options);
}

describe("other apps' exports", () => {
  it.each(['precord', 'mypachi.sjis', 'pachibo.sjis', 'maxbet', 'pshare'])(
    'reads the two results of %s',
    (fileName) => {
      const rows = parseFile(fileName).rows.sort((left, right) => left.date.localeCompare(right.date));
      expect(rows).toMatchObject([
        { date: '2026-05-01', investmentYen: 9000, payoutYen: 21_500 },
        { date: '2026-05-03', investmentYen: 14_000, payoutYen: 0 },
      ]);
    },
  );

  it.each(['precord', 'mypachi.sjis', 'pachibo.sjis'])(
    'reads the hall, model and duration of %s',
    (fileName) => {
      expect(parseFile(fileName).rows.find(({ date }) => date === '2026-05-01')).toMatchObject({
        hallName: '見本ホール東',
        modelName: 'マイジャグラーV',
        playedMinutes: 150,
      });
    },
  );

  it('keeps the comma and line break of a memo', () => {
    expect(parseFile('precord').rows[0].memo).toBe('一行目, 続き\n二行目');
  });

  it('quotes a skipped footer without its empty cells', () => {
    expect(parseFile('mypachi.sjis').skippedRows).toMatchObject([{ text: '作成日時 : 2026/05/04 09:00:00' }]);
  });

  it('skips horse racing', () => {
    expect(parseFile('maxbet').skippedRows).toMatchObject([{ lineNumber: 3, reason: 'otherGambling' }]);
  });

  it('reads a duration as minutes when the hourly result says so', () => {
    const { rows } = parseLines([`${HEADER},収支,稼働時間,時給`, '2026/05/01,1000,3000,2000,20,6000.0']);
    expect(rows[0].playedMinutes).toBe(20);
  });
});

describe('a spreadsheet', () => {
  it.each([
    ['日付,店舗,機種,投資,回収,種別,タグ,回転数,大当り,メモ', '2026/5/1,A,B,9000,21500,スロット,,3000,12,'],
    [
      '日付,開始時間,稼働時間（分）,投資金額,回収金額,期待値,投資種類,店舗,機種,タグ,メモ',
      '2026/5/1,10:00,90,9000,21500,500,現金,A,B,,',
    ],
    ['date,machine,store,investment,return,profit,memo', '2026-05-01,B,A,9000,21500,12500,'],
    ['回収（円）\t投資（円）\t日付', '21,500\t9,000\t2026/5/1'],
  ])('with the header %s is read', (...lines) => {
    expect(parseLines(lines).rows).toMatchObject([
      { date: '2026-05-01', investmentYen: 9000, payoutYen: 21_500 },
    ]);
  });

  it.each([
    '2026.5.1',
    '2026年5月1日(金)',
    '２０２６／５／１',
    '20260501',
    '令和8年5月1日',
    'R8.5.1',
    '2026/05/01 10:30',
  ])('reads the date %s', (cell) => {
    expect(parseLines([HEADER, `${cell},9000,0`]).rows[0].date).toBe('2026-05-01');
  });

  it.each(['"12,000"', '¥12000', '１２０００円', '1.2万', '12k', '-12000', '12000.00'])(
    'reads the investment %s',
    (cell) => {
      expect(parseLines([HEADER, `2026/5/1,${cell},0`]).rows[0].investmentYen).toBe(12_000);
    },
  );

  it.each(['2.5', '2,5', '2:30', '2時間30分', '150分', '2.5h'])('reads the duration %s', (cell) => {
    expect(parseLines(['日付;投資;回収;時間', `2026/5/1;9000;0;${cell}`]).rows[0].playedMinutes).toBe(150);
  });

  it('reads an empty payout as 0', () => {
    expect(parseLines([HEADER, '2026/5/1,9000,']).rows[0].payoutYen).toBe(0);
  });

  it.each([
    ['合計,9000,0', 'noDate'],
    ['2026/2/30,9000,0', 'invalidDate'],
    ['5月1日,9000,0', 'missingYear'],
    ['05/01/2026,9000,0', 'ambiguousDate'],
    ['2026/6/1,9000,0', 'futureDate'],
    ['2026/5/1,,', 'noAmounts'],
    ['2026/5/1,9000,500枚', 'invalidAmount'],
    ['2026/5/1,9.000,0', 'invalidAmount'],
    ['2026/5/1,9000,#N/A', 'invalidAmount'],
    ['2026/5/1,9,000,21,500', 'extraCells'],
  ])('skips %s as %s', (line, reason) => {
    const { skippedRows } = parseLines([HEADER, '2026/5/1,1000,0', line], { today: '2026-05-31' });
    expect(skippedRows).toMatchObject([{ lineNumber: 3, reason }]);
  });

  it('skips a row whose balance contradicts its amounts', () => {
    expect(parseLines([`${HEADER},収支`, '2026/5/1,9000,1000,11000']).skippedRows[0].reason).toBe(
      'balanceMismatch',
    );
  });

  it.each([
    ['5月1日', { year: 2026 }],
    ['1/5/2026', { dateOrder: 'dayFirst' }],
    ['5/1/26', { dateOrder: 'monthFirst' }],
    ['26/5/1', { dateOrder: 'yearFirst' }],
  ])('reads %s with the answer %j', (cell, options) => {
    expect(parseLines([HEADER, `${cell},9000,0`], options).rows[0].date).toBe('2026-05-01');
  });

  it.each([
    ['amounts in another unit', ['日付,ホール,投資(千円),回収(枚)', '2026/5/1,A,9,1000']],
    ['three numbers without a header', ['2026/5/1,301,9000,21500']],
  ])('asks for the columns of %s', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({ rows: [], errorCode: 'missingColumns' });
  });

  it('applies the chosen columns', () => {
    const { rows } = parseLines(['2026/5/1,301,9000,21500'], {
      columns: ['date', 'unit', 'investment', 'payout'],
    });
    expect(rows).toMatchObject([{ unit: 301, investmentYen: 9000 }]);
  });
});

it.each(['', 'Just a sentence.'])('finds no table in %j', (text) => {
  expect(parseBalanceTable(text).errorCode).toBe('noTable');
});

it('rejects more than MAX_BALANCE_LINES lines', () => {
  expect(parseBalanceTable('2026/5/1,1,0\n'.repeat(MAX_BALANCE_LINES + 1)).errorCode).toBe('tooLarge');
});

it('yields repeatedly while it reads a long table', () => {
  const steps = [...parseBalanceTableInSteps('2026/5/1,1000,0\n'.repeat(1000))];
  expect(steps.length).toBeGreaterThan(10);
});
