import { decodeEntry, type RecordEntry } from './record-entry';
import type { RecordFormat } from './record-format';

/** `entry` is undefined when `text` is unreadable. Such a row is written back unchanged. */
export type Row<Value> = { text: string; entry: RecordEntry<Value> | undefined };

/** Rows by record id. */
export type Page<Value> = Map<string, Row<Value>>;

/** A page's entry in the index. It determines whether a RecordQuery needs the page, without loading it. */
export type PageSummary = {
  /** The result of getIdSuffix for each row, joined by line feeds. */
  idSuffixes: string;
  groups: string[];
  hasChanges: boolean;
};

const ID_SUFFIX_LENGTH = 5;

/** The index stores only id suffixes, to stay small. A collision causes only an unnecessary page read. */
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

/**
 * Returns true when the index can keep the summary `stored` for a page whose current summary is `actual`: the groups
 * are equal, `stored` has every id suffix of `actual`, and `stored.hasChanges` is true if `actual.hasChanges` is.
 */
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
