import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  decodePage,
  encodePage,
  getIdSuffix,
  getPageLength,
  isSummaryValid,
  mapGroupsToPages,
  summarizePage,
  type Page,
  type PageSummary,
  type Row,
} from './page';
import { getFormatVersion, parseEnvelope, type RecordFormat } from './record-format';
import { splitIntoBatches, writeEntries } from './storage-keys';
import { reportUnreadableRecord, scheduleWrite } from './storage-writer';

export type PageFormat<Value> = RecordFormat<Value> & {
  /**
   * The groups by which a record is loaded on demand, such as its month. Without it, every record loads at launch.
   * Changing the groups of stored records needs a new format version, which rebuilds the index.
   */
  getGroups?: (record: Value) => string[];
};

/** When the last page has this many characters, the next row starts a new page. */
const FULL_PAGE_LENGTH = 24_000;

/** Each batch is validated synchronously, so this limits how long the JavaScript thread is blocked. */
const PAGES_PER_READ = 8;

/**
 * The rows of one collection, in the pages "<key>#0", "<key>#1" and so on. A new row joins the last page and never
 * moves. "<key>#index" summarises the pages that load on demand; a page without a summary loads at launch.
 */
export class PageStore<Value> {
  private readonly loadedPages = new Map<number, Page<Value>>();
  private readonly pageNumbersById = new Map<string, number>();
  private readonly dirtyPageNumbers = new Set<number>();
  /** The index as it is in storage. */
  private summaries = new Map<number, PageSummary>();
  /** Built on first use and never updated. Only unloaded pages are looked up in it, and those cannot change. */
  private pageNumbersByGroup: Map<string, number[]> | undefined;
  private isRefreshRequested = false;
  private lastPageNumber = 0;
  private lastChangedPageNumber: number | undefined;

  constructor(
    private readonly key: string,
    private readonly format: PageFormat<Value>,
    /** Called whenever the loaded rows change. */
    private readonly onChange: () => void,
  ) {}

  /** Reads the index and every page that has no summary in it. `storageKeys` must include all keys of this store. */
  async open(storageKeys: readonly string[]): Promise<void> {
    const prefix = `${this.key}#`;
    const pageNumbers = storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)))
      .filter(Number.isInteger)
      .sort((left, right) => left - right);
    const index = parseEnvelope<{ data: [number, PageSummary][] }>(
      (await AsyncStorage.getItem(`${prefix}index`)) ?? '',
    );
    if (index?.version === getFormatVersion(this.format)) this.summaries = new Map(index.data);

    this.lastPageNumber = pageNumbers.at(-1) ?? 0;
    if (this.summaries.has(this.lastPageNumber)) this.lastPageNumber += 1;
    await this.readPages(pageNumbers.filter((pageNumber) => !this.summaries.has(pageNumber)));
    if (this.loadedPages.size > 1) void this.scheduleWrite();
  }

  getRow(id: string): Row<Value> | undefined {
    return this.loadedPages.get(this.pageNumbersById.get(id) ?? -1)?.get(id);
  }

  /** Returns the loaded rows in the order in which they were added. */
  listRows(): [id: string, row: Row<Value>][] {
    return [...this.loadedPages].sort(([left], [right]) => left - right).flatMap(([, page]) => [...page]);
  }

  listUnloadedPages(): [pageNumber: number, summary: PageSummary][] {
    return [...this.summaries].filter(([pageNumber]) => !this.loadedPages.has(pageNumber));
  }

  /** Returns the numbers of the unloaded pages that may hold one of `ids`. */
  findUnloadedPages(ids: readonly string[]): number[] {
    const suffixes = new Set(ids.filter((id) => !this.pageNumbersById.has(id)).map(getIdSuffix));
    if (suffixes.size === 0) return [];
    return this.listUnloadedPages().flatMap(([pageNumber, { idSuffixes }]) =>
      idSuffixes.split('\n').some((suffix) => suffixes.has(suffix)) ? pageNumber : [],
    );
  }

  /** Returns the numbers of the unloaded pages that hold a record of `groups`. */
  findUnloadedGroupPages(groups: readonly string[]): number[] {
    this.pageNumbersByGroup ??= mapGroupsToPages(this.summaries);
    const pageNumbers = new Set(groups.flatMap((group) => this.pageNumbersByGroup?.get(group) ?? []));
    return [...pageNumbers].filter((pageNumber) => !this.loadedPages.has(pageNumber));
  }

  async readPages(pageNumbers: number[]): Promise<void> {
    for (const batch of splitIntoBatches(pageNumbers, PAGES_PER_READ)) {
      const entries = await AsyncStorage.multiGet(batch.map((pageNumber) => `${this.key}#${pageNumber}`));
      for (const [index, pageNumber] of batch.entries()) {
        // Skips a page that a concurrent read has loaded, because it may have been edited in memory since.
        if (!this.loadedPages.has(pageNumber)) this.addPage(pageNumber, entries[index][1] ?? '');
      }
      this.onChange();
    }
  }

  /** Adds, replaces or, for an undefined `row`, removes a row. A stored row must have been loaded first. */
  setRow(id: string, row: Row<Value> | undefined): Promise<boolean> {
    const pageNumber = this.pageNumbersById.get(id) ?? this.allocatePageNumber();
    const page = this.loadedPages.get(pageNumber) ?? new Map();
    this.loadedPages.set(pageNumber, page);
    if (row) {
      page.set(id, row);
      this.pageNumbersById.set(id, pageNumber);
    } else {
      page.delete(id);
      this.pageNumbersById.delete(id);
    }
    this.dirtyPageNumbers.add(pageNumber);
    this.lastChangedPageNumber = pageNumber;
    this.onChange();
    return this.scheduleWrite();
  }

  /** Like setRow for each of `rows`, but first loads the pages that may already hold their ids. */
  async importRows(rows: [id: string, row: Row<Value>][]): Promise<void> {
    await this.readPages(this.findUnloadedPages(rows.map(([id]) => id)));
    for (const [id, row] of rows) void this.setRow(id, row);
  }

  /**
   * Clears hasChanges in the summaries of loaded pages whose changes the server has confirmed. Sync calls this once
   * after its last batch, so that the index is not rewritten for every batch.
   */
  refreshIndex(): Promise<boolean> {
    this.isRefreshRequested = true;
    return this.scheduleWrite();
  }

  private addPage(pageNumber: number, pageText: string): void {
    const page = decodePage(this.format, pageText);
    this.loadedPages.set(pageNumber, page);
    for (const [id, { entry }] of page) {
      this.pageNumbersById.set(id, pageNumber);
      if (!entry) reportUnreadableRecord();
    }
  }

  private allocatePageNumber(): number {
    const lastPage = this.loadedPages.get(this.lastPageNumber);
    if (lastPage && getPageLength(lastPage) >= FULL_PAGE_LENGTH) this.lastPageNumber += 1;
    return this.lastPageNumber;
  }

  private scheduleWrite(): Promise<boolean> {
    return scheduleWrite(this.key, async () => {
      await this.writeDirtyPages();
      await this.indexColdPages();
    });
  }

  /**
   * Removes outdated summaries from the index before it writes the pages. If the app is killed in between, those
   * pages load at launch; in the opposite order, a query could miss their records.
   */
  private async writeDirtyPages(): Promise<void> {
    const pageNumbers = new Set(this.dirtyPageNumbers);
    const entries = Array.from(pageNumbers, (pageNumber): [string, string | null] => {
      const page = this.loadedPages.get(pageNumber);
      return [`${this.key}#${pageNumber}`, page?.size ? encodePage(page) : null];
    });
    const validSummaries = [...this.summaries].filter(([pageNumber, summary]) => {
      const page = pageNumbers.has(pageNumber) && this.loadedPages.get(pageNumber);
      return !page || isSummaryValid(summary, summarizePage(page, this.format.getGroups));
    });
    this.dirtyPageNumbers.clear();
    try {
      if (validSummaries.length < this.summaries.size) await this.writeIndex(validSummaries);
      await writeEntries(entries);
    } catch (error) {
      for (const pageNumber of pageNumbers) this.dirtyPageNumbers.add(pageNumber);
      throw error;
    }
  }

  /**
   * Adds summaries to the index, except for the last page, the most recently changed page and pages with unwritten
   * changes. Those are likely to change again, and each edit would then rewrite the index too.
   */
  private async indexColdPages(): Promise<void> {
    const { getGroups } = this.format;
    if (!getGroups) return;
    const hotPageNumbers = new Set([
      this.lastPageNumber,
      this.lastChangedPageNumber,
      ...this.dirtyPageNumbers,
    ]);
    const { isRefreshRequested } = this;
    this.isRefreshRequested = false;

    const newSummaries: [number, PageSummary][] = [];
    for (const [pageNumber, page] of this.loadedPages) {
      const stored = this.summaries.get(pageNumber);
      const needsSummary = stored
        ? isRefreshRequested && stored.hasChanges
        : page.size > 0 && !hotPageNumbers.has(pageNumber);
      const summary = needsSummary && summarizePage(page, getGroups);
      if (summary && summary.hasChanges !== stored?.hasChanges) newSummaries.push([pageNumber, summary]);
    }
    if (newSummaries.length > 0) await this.writeIndex([...new Map([...this.summaries, ...newSummaries])]);
  }

  private async writeIndex(summaries: [number, PageSummary][]): Promise<void> {
    const text = JSON.stringify({ version: getFormatVersion(this.format), data: summaries });
    await writeEntries([[`${this.key}#index`, summaries.length > 0 ? text : null]]);
    this.summaries = new Map(summaries);
  }
}
