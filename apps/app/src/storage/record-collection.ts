import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import type { FileAdapter } from '@/adapters/files';
import { getOwnerPrefix } from './owner-partitions';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';
import { storageStatusStore, writeValue } from './storage-writer';

/** 'owner' records belong to the guest or to one account; 'device' records are shared by all. */
type CollectionScope = 'device' | 'owner';

export type CollectionOptions<Value> = RecordFormat<Value> & {
  name: string;
  scope: CollectionScope;
  /** The stored files of `record`. A file is deleted with the last record that names it, or with its account. */
  getFileNames?: (record: Value) => string[];
  /** Selects the records of a partial index, which findIndexed searches. */
  isIndexed?: (record: Value) => boolean;
};

type Identified = { id: string };

const collections: Pick<RecordCollection<Identified>, 'scope' | 'load' | 'deleteAllFiles'>[] = [];

let fileAdapter: FileAdapter | undefined;

export function setFileAdapter(adapter: FileAdapter): void {
  fileAdapter = adapter;
}

/** Loads the collections of `scope`, by default all, for `ownerId`; null is the guest. */
export async function loadCollections(ownerId: string | null, scope?: CollectionScope): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  storageStatusStore.setState({ unreadableRecordCount: 0 });
  const selected = collections.filter((collection) => scope === undefined || collection.scope === scope);
  await Promise.all(selected.map((collection) => collection.load(ownerId, storageKeys)));
}

/** Deletes the files of every loaded 'owner' record. */
export function deleteOwnerFiles(): void {
  for (const collection of collections) {
    if (collection.scope === 'owner') collection.deleteAllFiles();
  }
}

/**
 * Records held in memory and written through to AsyncStorage, one key each. The map is mutated instead of
 * copied, so the cost of a save does not depend on the record count.
 */
export class RecordCollection<Value extends Identified> {
  private readonly revisionStore = createStore(() => 0);
  private readonly removalListeners: ((id: string) => void)[] = [];
  private records = new Map<string, Value>();
  private readonly indexedRecords = new Map<string, Value>();
  private cachedList: Value[] | undefined;
  private keyPrefix = '';

  constructor(private readonly options: CollectionOptions<Value>) {
    collections.push(this);
  }

  get name(): string {
    return this.options.name;
  }

  get format(): RecordFormat<Value> {
    return this.options;
  }

  get scope(): CollectionScope {
    return this.options.scope;
  }

  /** `listener` runs before the removal is written, so its own writes reach storage first. */
  addRemovalListener(listener: (id: string) => void): void {
    this.removalListeners.push(listener);
  }

  readonly subscribe = (listener: () => void): (() => void) => this.revisionStore.subscribe(listener);

  /** The result keeps its identity until the collection changes. */
  readonly getAll = (): Value[] => (this.cachedList ??= [...this.records.values()]);

  get(id: string): Value | undefined {
    return this.records.get(id);
  }

  /** The cost depends only on the number of records that `isIndexed` selects. */
  findIndexed(isMatch: (record: Value) => boolean): Value | undefined {
    return [...this.indexedRecords.values()].find(isMatch);
  }

  /** Takes effect in memory at once. Resolves to false when the write to storage failed. */
  save(record: Value): Promise<boolean> {
    this.records.set(record.id, record);
    this.updateIndex(record);
    this.notifyListeners();
    return writeValue(this.keyPrefix + record.id, encodeRecord(this.options, record));
  }

  remove(id: string): Promise<boolean> {
    const record = this.records.get(id);
    for (const listener of this.removalListeners) listener(id);
    this.records.delete(id);
    this.indexedRecords.delete(id);
    if (record) this.deleteUnreferencedFiles(this.getFileNames(record));
    this.notifyListeners();
    return writeValue(this.keyPrefix + id, null);
  }

  deleteAllFiles(): void {
    for (const fileName of this.getAllFileNames()) fileAdapter?.deleteFile(fileName);
  }

  /** An unreadable record is counted, skipped and left in storage. */
  async load(ownerId: string | null, storageKeys: readonly string[]): Promise<void> {
    const { scope, name } = this.options;
    const keyPrefix = `${scope === 'device' ? 'device/' : getOwnerPrefix(ownerId)}${name}/`;
    const keys = storageKeys.filter((key) => key.startsWith(keyPrefix));
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    const records = entries.flatMap(([, text]) => decodeRecord(this.options, text ?? '') ?? []);

    storageStatusStore.setState((status) => ({
      unreadableRecordCount: status.unreadableRecordCount + entries.length - records.length,
    }));
    this.keyPrefix = keyPrefix;
    this.records = new Map(records.map((record) => [record.id, record]));
    this.indexedRecords.clear();
    for (const record of records) this.updateIndex(record);
    this.notifyListeners();
  }

  private updateIndex(record: Value): void {
    if (this.options.isIndexed?.(record)) this.indexedRecords.set(record.id, record);
    else this.indexedRecords.delete(record.id);
  }

  private getFileNames(record: Value): string[] {
    return this.options.getFileNames?.(record) ?? [];
  }

  private getAllFileNames(): Set<string> {
    return new Set([...this.records.values()].flatMap((record) => this.getFileNames(record)));
  }

  private deleteUnreferencedFiles(fileNames: string[]): void {
    if (fileNames.length === 0) return;
    const referencedFileNames = this.getAllFileNames();
    for (const fileName of fileNames) {
      if (!referencedFileNames.has(fileName)) fileAdapter?.deleteFile(fileName);
    }
  }

  private notifyListeners(): void {
    this.cachedList = undefined;
    this.revisionStore.setState((revision) => revision + 1);
  }
}
