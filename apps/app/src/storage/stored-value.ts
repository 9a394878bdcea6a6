import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { decodeEntry, encodeEntry } from './record-entry';
import type { RecordFormat } from './record-format';
import { getStorageKey, removeKeys, writeEntries, type StorageScope } from './storage-keys';
import { flushWrites, reportUnreadableRecord, scheduleWrite, flushOrDiscardWrites } from './storage-writer';

type ValueOptions<Value> = RecordFormat<Value> & { name: string; scope: StorageScope };

/** One value, held in memory and written through to AsyncStorage. */
export class StoredValue<Value> {
  private readonly store = createStore<{ value?: Value }>(() => ({}));
  private key = '';

  constructor(readonly options: ValueOptions<Value>) {}

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  readonly get = (): Value | undefined => this.store.getState().value;

  /** Takes effect in memory at once; undefined removes the value. Resolves to false when the write failed. */
  set(value: Value | undefined): Promise<boolean> {
    const { key } = this;
    const text = value === undefined ? null : encodeEntry(this.options, { data: value });
    this.store.setState({ value });
    return scheduleWrite(key, () => writeEntries([[key, text]]));
  }

  /** Loads the value of `ownerId`; null is the guest. `storageKeys` must include all keys of that owner. */
  async open(ownerId: string | null, storageKeys: readonly string[]): Promise<void> {
    const key = getStorageKey(this.options.scope, this.options.name, ownerId);
    await flushOrDiscardWrites(key);
    // Version 1.0 stored a value as the only record of a collection.
    const legacyKey = storageKeys.find((storageKey) => storageKey.startsWith(`${key}/`));
    const text = await AsyncStorage.getItem(storageKeys.includes(key) ? key : (legacyKey ?? key));
    if (legacyKey) {
      await writeEntries([
        [key, text],
        [legacyKey, null],
      ]);
    }

    const value = decodeEntry(this.options, text ?? '')?.data ?? undefined;
    if (text !== null && value === undefined) reportUnreadableRecord();
    this.key = key;
    this.store.setState({ value });
  }

  /**
   * Replaces the open owner's value with the guest's, if the guest has one. The guest's key is removed only after the
   * copy is written, so an interrupted move can be repeated.
   */
  async moveGuestData(storageKeys: readonly string[]): Promise<void> {
    const guestValue = new StoredValue(this.options);
    await guestValue.open(null, storageKeys);
    if (guestValue.get() === undefined) return;
    void this.set(guestValue.get());
    await flushWrites();
    await removeKeys([guestValue.key]);
  }
}
