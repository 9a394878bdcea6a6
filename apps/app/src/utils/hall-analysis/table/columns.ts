export const COLUMN_FIELDS = ['unit', 'modelName', 'games', 'diff', 'big', 'reg'] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The field of each column; null for a column that is ignored. */
export type ColumnMapping = (ColumnField | null)[];

/** Whole labels only: BB確率 is not BB, and 平均差枚 is not 差枚. */
const HEADER_LABELS: Record<ColumnField, string[]> = {
  unit: ['台番', '台番号', '台no', '番台', 'unit', 'unitnumber', 'machinenumber', 'machineno', 'daban'],
  modelName: ['機種', '機種名', 'model', 'modelname', 'machinename'],
  games: [
    'g数',
    'g',
    '総g数',
    'ゲーム数',
    '総ゲーム数',
    '回転数',
    '総回転',
    '総回転数',
    '累計スタート',
    '累計ゲーム',
    'games',
  ],
  diff: ['差枚', '差枚数', 'diff', 'difference', 'samai'],
  big: ['bb', 'bb回数', 'big', 'big回数'],
  reg: ['rb', 'rb回数', 'reg', 'reg回数'],
};

const FIELDS_BY_LABEL = new Map(
  COLUMN_FIELDS.flatMap((field) => HEADER_LABELS[field].map((label) => [label, field] as const)),
);

/** Removes separators, sort arrows and a parenthesised unit of measure. */
function normalizeLabel(cell: string): string {
  return cell.toLowerCase().replace(/[\s_.\-▲▼↑↓]|\((枚|回|g)\)/g, '');
}

/** Returns undefined unless `cells` name at least two fields. A repeated field keeps its first column. */
export function readHeader(cells: string[]): ColumnMapping | undefined {
  const fields = cells.map((cell) => FIELDS_BY_LABEL.get(normalizeLabel(cell)) ?? null);
  const columns = fields.map((field, index) => (field && fields.indexOf(field) === index ? field : null));
  return columns.filter((field) => field !== null).length >= 2 ? columns : undefined;
}

export function hasRequiredColumns(columns: ColumnMapping): boolean {
  return columns.includes('unit') && columns.includes('games');
}

/** Assigns `field` to the column at `columnIndex`. A column that had `field` takes that column's former field. */
export function assignColumn(
  columns: ColumnMapping,
  columnIndex: number,
  field: ColumnField | null,
): ColumnMapping {
  return columns.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field ? columns[columnIndex] : currentField;
  });
}
