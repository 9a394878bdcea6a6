export const TEXT_FIELDS = ['modelName', 'date', 'hallName'] as const;
export const COLUMN_FIELDS = [
  'unit',
  'modelName',
  'games',
  'diff',
  'big',
  'reg',
  'date',
  'hallName',
] as const;

export type TextField = (typeof TEXT_FIELDS)[number];
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The field of each column; null for a column that is ignored. */
export type ColumnMapping = (ColumnField | null)[];

/**
 * Space-separated labels for each field. A header cell must equal a label, so BB確率 does not match BB. When two
 * columns match one field, the one whose label is listed first is used. The lists include the app's own column names
 * in every language.
 */
const HEADER_LABELS: Record<ColumnField, string> = {
  unit: '台番 台番号 台no 番台 unit unitnumber unitno machinenumber machineno daban 台号 台號 번호 número numero number',
  modelName: '機種 機種名 modelname machinename model 机种 기종 modelo',
  games:
    '総g数 総ゲーム数 総回転 総回転数 累計スタート 累計ゲーム totalgame totalgames g数 g ゲーム数 回転数 games 局数 局數 게임수 juegos',
  diff: '差枚 差枚数 diff difference samai medaldiff medaldifference 차매 saldo',
  big: 'bb回数 big回数 bb big',
  reg: 'rb回数 reg回数 rb reg',
  date: '日付 営業日 年月日 日にち date 日期 날짜 fecha',
  hallName: '店舗名 店名 ホール名 店舗 ホール hallname storename store hall 店铺 店家 매장 sala',
};

const ENTRIES_BY_LABEL = new Map(
  COLUMN_FIELDS.flatMap((field) =>
    HEADER_LABELS[field].split(' ').map((label, precedence) => [label, { field, precedence }] as const),
  ),
);

/** Removes separators, sort arrows, a parenthesised unit of measure and a note after 機種名. */
function normalizeLabel(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[\s_.\-▲▼↑↓]|\((枚|回|g)\)/g, '')
    .replace(/^(機種名?)\(.*\)$/, '$1');
}

/** Returns undefined unless `cells` name at least two fields of a unit's row. */
export function readHeader(cells: string[]): ColumnMapping | undefined {
  const matches = cells
    .flatMap((cell, index) => {
      const entry = ENTRIES_BY_LABEL.get(normalizeLabel(cell));
      return entry ? { ...entry, index } : [];
    })
    .sort((left, right) => left.precedence - right.precedence || left.index - right.index);
  const columns: ColumnMapping = cells.map(() => null);
  for (const { field, index } of matches) if (!columns.includes(field)) columns[index] = field;

  const rowFields = columns.filter((field) => field !== null && field !== 'date' && field !== 'hallName');
  return rowFields.length >= 2 ? columns : undefined;
}

export function hasRequiredColumns(columns: ColumnMapping): boolean {
  return columns.includes('unit') && columns.includes('games');
}

/** Assigns `field` to the column at `columnIndex`. A column that had `field` takes that column's former field. */
export function assignColumn<Field>(
  columns: (Field | null)[],
  columnIndex: number,
  field: Field | null,
): (Field | null)[] {
  return columns.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field ? columns[columnIndex] : currentField;
  });
}
