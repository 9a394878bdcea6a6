export const BALANCE_FIELDS = [
  'date',
  'investment',
  'payout',
  'balance',
  'hallName',
  'modelName',
  'kind',
  'unit',
  'startTime',
  'endTime',
  'duration',
  'minutes',
  'hourly',
  'tags',
  'memo',
  'carriedMedals',
  'payoutMedals',
  'lendingRate',
  'exchangeRate',
] as const;

export type BalanceField = (typeof BALANCE_FIELDS)[number];

/** The field of each column; null for a column that is ignored. */
export type BalanceColumns = (BalanceField | null)[];

/**
 * The header labels that are recognised for each field, by exact match. An export uses the first (Japanese) or the
 * second (English).
 */
export const HEADER_LABELS: Record<BalanceField, string[]> = {
  date: ['日付', 'Date', '日', '年月日', '日時', '日にち', '稼働日', '遊技日', '実戦日'],
  investment: ['投資', 'In', '投資額', '投資金額', '総投資', 'investment', 'invest', 'spent'],
  payout: ['回収', 'Out', '回収額', '回収金額', '総回収', '換金', '換金額', 'return', 'payout'],
  balance: ['収支', 'Balance', '収支額', '損益', '差額', 'profit', 'net'],
  hallName: ['ホール', 'Hall', 'ホール名', '店', '店名', '店舗', '店舗名', 'store', 'shop'],
  modelName: ['機種', 'Machine', '機種名', '台', '台名', 'model'],
  kind: ['種別', 'Type', 'タイプ', '種類', '区分', 'kind'],
  unit: ['台番号', 'Unit', '台番', '台no'],
  startTime: ['開始時刻', 'Start time', '開始時間', '開始', 'start'],
  endTime: ['終了時刻', 'End time', '終了時間', '終了', 'end'],
  duration: ['稼働時間', 'Duration', '稼働', '時間', '遊技時間', 'hours'],
  minutes: ['稼働時間(分)', 'Minutes', '稼働(分)', '時間(分)', '遊技時間(分)'],
  hourly: ['時給', 'Hourly'],
  tags: ['タグ', 'Tags', 'tag'],
  memo: ['メモ', 'Memo', 'コメント', '備考', 'note', 'notes', 'comment'],
  carriedMedals: ['持ち込み数', 'Carried medals'],
  payoutMedals: ['回収数', 'Medals out'],
  lendingRate: ['貸出レート', 'Lending rate'],
  exchangeRate: ['交換レート', 'Exchange rate'],
};

/** Removes separators and a yen unit. Any other unit, such as 千円 or 枚, keeps the label from matching. */
function normalizeLabel(cell: string): string {
  return cell.toLowerCase().replace(/[\s_.-]|[([](円|¥|yen|jpy)[)\]]/g, '');
}

const FIELDS_BY_LABEL = new Map(
  BALANCE_FIELDS.flatMap((field) =>
    HEADER_LABELS[field].map((label) => [normalizeLabel(label), field] as const),
  ),
);

/** Returns undefined unless `cells` name at least two fields. Columns that name the same field are set to null. */
export function readHeader(cells: string[]): BalanceColumns | undefined {
  const fields = cells.map((cell) => FIELDS_BY_LABEL.get(normalizeLabel(cell)) ?? null);
  if (new Set(fields.filter((field) => field !== null)).size < 2) return undefined;
  return fields.map((field) => (fields.indexOf(field) === fields.lastIndexOf(field) ? field : null));
}

export function hasRequiredColumns(columns: BalanceColumns): boolean {
  return (['date', 'investment', 'payout'] as const).every((field) => columns.includes(field));
}
