import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';
import { storageStatusStore, writeValue } from './storage-writer';

export type CollectionOptions<Value> = RecordFormat<Value> & {
  name: string;
  /** 'owner' records belong to the guest or to one account; 'device' records are shared by all. */
  scope: 'device' | 'owner';
};

type Identified = { id: string };

const collections: Pick<RecordCollection<Identified>, 'load'>[] = [];

/** Loads every collection for `ownerId`; null is the guest. */
export async function loadCollections(ownerId: string | null): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  storageStatusStore.setState({ unreadableRecordCount: 0 });
  await Promise.all(collections.map((collection) => collection.load(ownerId, storageKeys)));
}

/**
 * Records held in memory and written through to AsyncStorage, one key each. The map is mutated instead of
 * copied, so the cost of a save does not depend on the record count.
 */
export class RecordCollection<Value extends Identified> {
  private readonly revisionStore = createStore(() => 0);
  private records = new Map<string, Value>();
  private cachedList: Value[] | undefined;
  private keyPrefix = '';

  constructor(private readonly options: CollectionOptions<Value>) {
    collections.push(this);
  }

  readonly subscribe = (listener: () => void): (() => void) => this.revisionStore.subscribe(listener);

  /** The result keeps its identity until the collection changes. */
  readonly getAll = (): Value[] => (this.cachedList ??= [...this.records.values()]);

  get(id: string): Value | undefined {
    return this.records.get(id);
  }

  /** Takes effect in memory at once. Resolves to false when the write to storage failed. */
  save(record: Value): Promise<boolean> {
    this.records.set(record.id, record);
    this.notifyListeners();
    return writeValue(this.keyPrefix + record.id, encodeRecord(this.options, record));
  }

  remove(id: string): Promise<boolean> {
    this.records.delete(id);
    this.notifyListeners();
    return writeValue(this.keyPrefix + id, null);
  }

  /** An unreadable record is counted, skipped and left in storage. */
  async load(ownerId: string | null, storageKeys: readonly string[]): Promise<void> {
    const { scope, name } = this.options;
    const keyPrefix = `${scope === 'device' ? 'device' : (ownerId ?? 'guest')}/${name}/`;
    const keys = storageKeys.filter((key) => key.startsWith(keyPrefix));
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    const records = entries.flatMap(([, text]) => decodeRecord(this.options, text ?? '') ?? []);

    storageStatusStore.setState((status) => ({
      unreadableRecordCount: status.unreadableRecordCount + entries.length - records.length,
    }));
    this.keyPrefix = keyPrefix;
    this.records = new Map(records.map((record) => [record.id, record]));
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.cachedList = undefined;
    this.revisionStore.setState((revision) => revision + 1);
  }
}
