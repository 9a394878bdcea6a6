import { createStore } from 'zustand';
import type { FileAdapter } from '@/adapters/files';
import { convertLegacyRecords } from './convert-legacy-records';
import { PageStore, type PageFormat } from './page-store';
import { createLocalChange, encodeEntry, type RecordEntry } from './record-entry';
import { getStorageKey, type StorageScope } from './storage-keys';
import { flushWrites, flushOrDiscardWrites } from './storage-writer';

export type Identified = { id: string };

type CollectionOptions<Value> = PageFormat<Value> & {
  name: string;
  scope: StorageScope;
  /** Tracks local changes for a CollectionSync. The ids must be UUIDs. */
  isSynced?: boolean;
  /** Fields of a synced record that are not uploaded, each with the placeholder value that is uploaded instead. */
  deviceOnlyFields?: Partial<Value>;
  /**
   * Returns the names of the files that `record` references. A file is deleted when the last record that references
   * it is removed, or when its account is removed from the device.
   */
  getFileNames?: (record: Value) => string[];
};

/** 'changed' selects the records whose edit or deletion the server has not confirmed. */
export type RecordQuery = 'all' | 'changed' | { ids: readonly string[] } | { groups: readonly string[] };

let fileAdapter: FileAdapter | undefined;

export function setFileAdapter(adapter: FileAdapter): void {
  fileAdapter = adapter;
}

/**
 * Records that are read and changed synchronously in memory, and written through to pages in AsyncStorage.
 * With the getGroups option, a stored record can be read or changed only after a `load` that selects it.
 */
export class RecordCollection<Value extends Identified> {
  private readonly revisionStore = createStore(() => 0);
  private pages: PageStore<Value>;
  private isGuest = true;
  private cachedRecords: Value[] | undefined;
  private cachedGroups: string[] | undefined;

  constructor(readonly options: CollectionOptions<Value>) {
    this.pages = new PageStore(getStorageKey(options.scope, options.name, null), options, () =>
      this.notifyListeners(),
    );
  }

  /** Switches to the records of `ownerId`; null is the guest. `storageKeys` must include all keys of that owner. */
  async open(ownerId: string | null, storageKeys: readonly string[]): Promise<void> {
    this.pages = await this.openPages(ownerId, storageKeys);
    this.isGuest = ownerId === null;
    this.notifyListeners();
  }

  isLoaded(query: RecordQuery): boolean {
    return this.findUnloadedPages(query).length === 0;
  }

  load(query: RecordQuery): Promise<void> {
    return this.pages.readPages(this.findUnloadedPages(query));
  }

  readonly subscribe = (listener: () => void): (() => void) => this.revisionStore.subscribe(listener);

  /** Returns the same array instance until the collection changes. */
  readonly listLoaded = (): Value[] =>
    (this.cachedRecords ??= this.pages.listRows().flatMap(([, { entry }]) => entry?.data ?? []));

  /** Returns the groups of all records, loaded or not, in descending order. */
  readonly listGroups = (): string[] => {
    this.cachedGroups ??= [
      ...new Set([
        ...this.pages.listUnloadedPages().flatMap(([, { groups }]) => groups),
        ...this.listLoaded().flatMap((record) => this.options.getGroups?.(record) ?? []),
      ]),
    ]
      .sort()
      .reverse();
    return this.cachedGroups;
  };

  get(id: string): Value | undefined {
    return this.getEntry(id)?.data ?? undefined;
  }

  /** Takes effect in memory at once. Resolves to false when the write to storage failed. */
  save(record: Value): Promise<boolean> {
    const entry = this.getEntry(record.id);
    const change = this.options.isSynced ? createLocalChange(entry?.change) : undefined;
    return this.setEntry(record.id, { ...entry, data: record, change });
  }

  remove(id: string): Promise<boolean> {
    const entry = this.getEntry(id);
    if (!entry || !this.options.isSynced || this.isGuest) return this.setEntry(id, undefined);
    return this.setEntry(id, {
      data: null,
      revision: entry.revision,
      change: createLocalChange(entry.change),
    });
  }

  getEntry(id: string): RecordEntry<Value> | undefined {
    return this.pages.getRow(id)?.entry;
  }

  /** Returns the ids of the loaded entries that satisfy `isMatch`. `entry` is undefined for an unreadable record. */
  findIds(isMatch: (entry: RecordEntry<Value> | undefined) => boolean): string[] {
    return this.pages.listRows().flatMap(([id, { entry }]) => (isMatch(entry) ? id : []));
  }

  /** Unlike `save` and `remove`, this records no local change. */
  setEntry(id: string, entry: RecordEntry<Value> | undefined): Promise<boolean> {
    const removedRecord = entry?.data ? undefined : this.get(id);
    const write = this.pages.setRow(id, entry && { entry, text: encodeEntry(this.options, entry) });
    if (removedRecord) void this.deleteUnreferencedFiles(removedRecord);
    return write;
  }

  refreshIndex(): Promise<boolean> {
    return this.pages.refreshIndex();
  }

  /**
   * Moves the guest's records to the open owner. They are removed from the guest only after the copies are written,
   * so an interrupted move can be repeated.
   */
  async moveGuestData(storageKeys: readonly string[]): Promise<void> {
    const guestPages = await this.openPages(null, storageKeys);
    await guestPages.readPages(guestPages.listUnloadedPages().map(([pageNumber]) => pageNumber));
    const rows = guestPages.listRows();
    await this.pages.importRows(rows);
    await flushWrites();
    for (const [id] of rows) void guestPages.setRow(id, undefined);
    await flushWrites();
  }

  async deleteFiles(): Promise<void> {
    for (const fileName of await this.listFileNames()) fileAdapter?.deleteFile(fileName);
  }

  private async openPages(ownerId: string | null, storageKeys: readonly string[]): Promise<PageStore<Value>> {
    const key = getStorageKey(this.options.scope, this.options.name, ownerId);
    await flushOrDiscardWrites(key);
    const pages = new PageStore(key, this.options, () => this.notifyListeners());
    await pages.open(storageKeys);
    await convertLegacyRecords(pages, this.options, key, storageKeys);
    return pages;
  }

  private findUnloadedPages(query: RecordQuery): number[] {
    if (typeof query === 'object')
      return 'ids' in query
        ? this.pages.findUnloadedPages(query.ids)
        : this.pages.findUnloadedGroupPages(query.groups);
    return this.pages
      .listUnloadedPages()
      .flatMap(([pageNumber, { hasChanges }]) => (query === 'all' || hasChanges ? pageNumber : []));
  }

  private async listFileNames(): Promise<Set<string>> {
    const { getFileNames } = this.options;
    if (!getFileNames) return new Set();
    await this.load('all');
    return new Set(this.listLoaded().flatMap(getFileNames));
  }

  private async deleteUnreferencedFiles(removedRecord: Value): Promise<void> {
    const fileNames = this.options.getFileNames?.(removedRecord) ?? [];
    if (fileNames.length === 0) return;
    const referencedFileNames = await this.listFileNames();
    for (const fileName of fileNames) {
      if (!referencedFileNames.has(fileName)) fileAdapter?.deleteFile(fileName);
    }
  }

  private notifyListeners(): void {
    this.cachedRecords = undefined;
    this.cachedGroups = undefined;
    this.revisionStore.setState((revision) => revision + 1);
  }
}
