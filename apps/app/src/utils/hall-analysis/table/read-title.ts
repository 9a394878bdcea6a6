import { isName } from './cells';
import { isExplicitDate, parseTableDate } from './dates';
import type { TableLine } from './split-lines';

export type Title = { date: string; name?: string };

const DATE_SOURCE = String.raw`\d[-/.年月\d]*\d日?(?: ?\([^)]{1,4}\))?`;
const DATE_FIRST_PATTERN = new RegExp(`^(${DATE_SOURCE})(?: (.+))?$`);
const DATE_LAST_PATTERN = new RegExp(`^(.+?) (${DATE_SOURCE})$`);

/** Such a line gives the date on which the page or file was written. */
const PUBLICATION_PATTERN = /更新|公開|投稿|作成|出力|updated|published|created|exported|generated/i;
const NAME_SUFFIX_PATTERN = /\s*(の?(全台|出玉|差枚|台)?(データ|結果)(まとめ|一覧)?|日付:?|date:?)$/i;
const MAX_TITLE_LENGTH = 100;

/** Reads a line such as "8/23(日) ホール名". Only the first line of a text may have a bare date such as "8/23". */
export function readTitle({ cells, lineNumber }: TableLine, today: string): Title | undefined {
  const text = cells.filter((cell) => cell !== '').join(' ');
  if (text.length > MAX_TITLE_LENGTH || PUBLICATION_PATTERN.test(text)) return undefined;

  const parts = DATE_FIRST_PATTERN.exec(text)?.slice(1) ?? DATE_LAST_PATTERN.exec(text)?.slice(1).reverse();
  const [dateText = '', nameText = ''] = parts ?? [];
  const date = lineNumber === 1 || isExplicitDate(dateText) ? parseTableDate(dateText, today) : undefined;
  if (date === undefined || date > today) return undefined;

  const name = nameText.replace(NAME_SUFFIX_PATTERN, '');
  return isName(name) ? { date, name } : { date };
}
