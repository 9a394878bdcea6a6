import { decodeEntry, type RecordEntry } from './record-entry';
import type { RecordFormat } from './record-format';

/** `entry` is undefined when `text` is unreadable. Such a row is written back unchanged. */
export type Row<Value> = { text: string; entry: RecordEntry<Value> | undefined };

/** Rows by record id. */
export type Page<Value> = Map<string, Row<Value>>;

/** Says which queries need a page, without loading it. */
export type PageSummary = {
  /** The result of getIdSuffix for each row, joined by line feeds. */
  idSuffixes: string;
  groups: string[];
  hasChanges: boolean;
};

const ID_SUFFIX_LENGTH = 5;

/** Two ids with the same suffix cost only an unnecessary page read. */
export function getIdSuffix(id: string): string {
  return id.slice(-ID_SUFFIX_LENGTH);
}

/** One line per row, so that a corrupt row does not affect the others. An id contains no tab or line feed. */
export function encodePage<Value>(page: Page<Value>): string {
  return Array.from(page, ([id, { text }]) => `${id}\t${text}`).join('\n');
}

export function decodePage<Value>(format: RecordFormat<Value>, pageText: string): Page<Value> {
  const lines = pageText.trimEnd().split('\n').filter(Boolean);
  return new Map(
    lines.map((line) => {
      const [id] = line.split('\t', 1);
      const text = line.slice(id.length + 1);
      return [id, { text, entry: decodeEntry(format, text) }];
    }),
  );
}

export function getPageLength<Value>(page: Page<Value>): number {
  let length = 0;
  for (const { text } of page.values()) length += text.length;
  return length;
}

export function summarizePage<Value>(
  page: Page<Value>,
  getGroups?: (record: Value) => string[],
): PageSummary {
  const entries = [...page.values()].flatMap(({ entry }) => entry ?? []);
  return {
    idSuffixes: Array.from(page.keys(), getIdSuffix).join('\n'),
    groups: [...new Set(entries.flatMap(({ data }) => (data && getGroups?.(data)) ?? []))],
    hasChanges: entries.some(({ change }) => change !== undefined),
  };
}

/** True when every query that needs a page with the summary `actual` also selects it by the summary `stored`. */
export function isSummaryValid(stored: PageSummary, actual: PageSummary): boolean {
  const storedSuffixes = new Set(stored.idSuffixes.split('\n'));
  return (
    (stored.hasChanges || !actual.hasChanges) &&
    String(stored.groups) === String(actual.groups) &&
    actual.idSuffixes.split('\n').every((suffix) => storedSuffixes.has(suffix))
  );
}

export function mapGroupsToPages(summaries: Map<number, PageSummary>): Map<string, number[]> {
  const pageNumbersByGroup = new Map<string, number[]>();
  for (const [pageNumber, { groups }] of summaries) {
    for (const group of groups)
      pageNumbersByGroup.set(group, (pageNumbersByGroup.get(group) ?? []).concat(pageNumber));
  }
  return pageNumbersByGroup;
}
