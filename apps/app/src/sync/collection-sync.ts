import { SYNC_BATCH_SIZE } from '@rokuscope/shared';
import { z } from 'zod';
import type { SyncChange, SyncRecord, UploadResult } from '@/api/generated/client';
import type { Identified, RecordCollection } from '@/storage/record-collection';
import { createLocalChange } from '@/storage/record-entry';
import { getFormatVersion, parseRecord } from '@/storage/record-format';
import { flushWrites } from '@/storage/storage-writer';
import { StoredValue } from '@/storage/stored-value';
import { mergeRemoteRecord } from './merge-remote-record';
import { resolveConflict, type Resolution } from './resolve-conflict';

type RecordChange<Value> = Omit<SyncChange, 'data'> & { data: Value | null };

/** `data` may have an older or newer format version than this app. */
type RemoteRecord = Omit<SyncRecord, 'data'> & { data: unknown };

type RemoteUploadResult = Omit<UploadResult, 'conflicts'> & { conflicts: RemoteRecord[] };

type SyncOptions<Value extends Identified> = {
  /** An 'owner' collection with the isSynced option. */
  collection: RecordCollection<Value>;
  sendRequest: (
    request: { cursor: number; changes: RecordChange<Value>[] },
    options: { signal: AbortSignal },
  ) => Promise<{ upload: RemoteUploadResult; items: RemoteRecord[]; nextCursor: number; hasMore: boolean }>;
  /**
   * Returns the resolution of a conflict between a `local` edit and another device's `remote` version, which is null
   * for a deletion. With 'ask', the entry holds both until resolveConflict is called. The default is 'remote' for a
   * deletion and 'both' for an edit.
   */
  chooseResolution?: (local: Value, remote: Value | null) => Resolution | 'ask';
  /** Called once for each new conflict. */
  onConflict?: (remote: Value | null) => void;
  /** Given records that another device deleted, returns those that this device keeps and uploads again. */
  selectRetainedRecords?: (records: Value[]) => Promise<Value[]>;
  /** Called with the ids of records whose deletion both this device and the server have stored. */
  onDeleted?: (ids: string[]) => Promise<void>;
};

/** At up to 3 UTF-8 bytes per character, two batches fit in the server's 4 MB body limit. */
const MAX_BATCH_LENGTH = 600_000;

const cursorSchema = z.object({ cursor: z.int(), hasUnreadableRecords: z.boolean() });

const INITIAL_CURSOR = { cursor: 0, hasUnreadableRecords: false };

/** `signal` aborts when the account changes; the collections then belong to another owner. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The account changed during sync');
}

/** Syncs one collection. Each step can be repeated, so the app may be killed between any two writes. */
export class CollectionSync<Value extends Identified> {
  readonly collection: RecordCollection<Value>;
  /**
   * `cursor` is the last downloaded revision. `hasUnreadableRecords` is true if a downloaded record failed to parse.
   */
  readonly cursorValue: StoredValue<z.infer<typeof cursorSchema>>;
  /** Unreadable records restart the download at most once per launch or sign-in. */
  private canRestartDownload = true;

  constructor(private readonly options: SyncOptions<Value>) {
    this.collection = options.collection;
    const name = `sync-cursors/${this.collection.options.name}`;
    this.cursorValue = new StoredValue({ name, scope: 'owner', schema: cursorSchema });
  }

  allowDownloadRestart(): void {
    this.canRestartDownload = true;
  }

  /** Counts the edits and deletions that the server has not confirmed, open conflicts included. */
  async countPendingChanges(): Promise<number> {
    await this.collection.load('changed');
    return this.collection.findIds((entry) => entry?.change !== undefined).length;
  }

  /** Returns the ids with an unconfirmed change, except those with an open conflict, which wait for resolveConflict. */
  async listUploadIds(): Promise<string[]> {
    await this.collection.load('changed');
    return this.collection.findIds((entry) => entry?.change !== undefined && !entry.conflict);
  }

  /** Uploads the changes of `ids` and downloads everything after the stored cursor. */
  async exchangeChanges(ids: string[], signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    this.restartDownloadIfUnreadable();
    const queuedIds = [...ids];
    let hasMore = true;
    while (hasMore || queuedIds.length > 0) {
      const changes = await this.dequeueBatch(queuedIds, signal);
      const { cursor } = this.getCursor();
      const response = await this.options.sendRequest({ cursor, changes }, { signal });
      await this.applyUploadResult(changes, response.upload, signal);
      await this.applyRemoteRecords(response.items, signal, (item) => this.isDownloadApplicable(item));
      if (response.nextCursor !== cursor)
        await this.cursorValue.set({ ...this.getCursor(), cursor: response.nextCursor });
      hasMore = response.hasMore;
    }
    await this.resolveConflicts(signal);
    await this.collection.refreshIndex();
  }

  /** Removes as many leading ids from `queuedIds` as fit in one request, and returns their changes. */
  async dequeueBatch(queuedIds: string[], signal: AbortSignal): Promise<RecordChange<Value>[]> {
    const formatVersion = getFormatVersion(this.collection.options);
    const changes: RecordChange<Value>[] = [];
    let batchLength = 0;
    let idCount = 0;
    for (const id of queuedIds.slice(0, SYNC_BATCH_SIZE)) {
      const entry = this.collection.getEntry(id);
      if (entry?.change && !entry.conflict) {
        const data = entry.data && { ...entry.data, ...this.collection.options.deviceOnlyFields };
        batchLength += JSON.stringify(data).length;
        if (batchLength > MAX_BATCH_LENGTH && changes.length > 0) break;
        changes.push({ id, data, formatVersion, baseRevision: entry.revision ?? 0, ...entry.change });
      }
      idCount += 1;
    }
    queuedIds.splice(0, idCount);
    // Stores each `attempt` before it is sent. Otherwise a restart could reuse the same number for different data.
    await flushWrites();
    throwIfAborted(signal);
    return changes;
  }

  /**
   * Clears `change` on each accepted or superseded record, unless the record was edited while the request was in
   * flight. A rejected record keeps its `change` and is uploaded again.
   */
  async applyUploadResult(
    changes: RecordChange<Value>[],
    { accepted, conflicts, supersededIds }: RemoteUploadResult,
    signal: AbortSignal,
  ): Promise<void> {
    throwIfAborted(signal);
    const acceptedRevisions = new Map(accepted.map(({ id, revision }) => [id, revision]));
    const deletedIds: string[] = [];
    for (const { id, attempt } of changes) {
      const entry = this.collection.getEntry(id);
      if (!entry || !(acceptedRevisions.has(id) || supersededIds.includes(id))) continue;
      const revision = acceptedRevisions.get(id) ?? entry.revision;
      const change = entry.change?.attempt === attempt ? undefined : entry.change;
      const isDeleted = !entry.data && !change;
      void this.collection.setEntry(id, isDeleted ? undefined : { ...entry, revision, change });
      if (isDeleted && acceptedRevisions.has(id)) deletedIds.push(id);
    }
    if (deletedIds.length > 0) await this.options.onDeleted?.(deletedIds);
    await this.applyRemoteRecords(conflicts, signal);
  }

  /**
   * Returns false for a revision that the device already has, and for a record with a pending upload. That upload
   * returns the server's version in `conflicts`.
   */
  private isDownloadApplicable({ id, revision }: RemoteRecord): boolean {
    const entry = this.collection.getEntry(id);
    const awaitsUpload = entry?.change !== undefined && !entry.conflict;
    return !awaitsUpload && revision > (entry?.revision ?? 0);
  }

  private async applyRemoteRecords(
    items: RemoteRecord[],
    signal: AbortSignal,
    isApplicable: (item: RemoteRecord) => boolean = () => true,
  ): Promise<void> {
    await this.collection.load({ ids: items.map(({ id }) => id) });
    const deletedIds = items.flatMap(({ id, data }) =>
      data === null && this.collection.getEntry(id) ? id : [],
    );
    const deletedRecords = deletedIds.flatMap((id) => this.collection.get(id) ?? []);
    const retainedIds = new Set(
      (await this.options.selectRetainedRecords?.(deletedRecords))?.map(({ id }) => id),
    );
    throwIfAborted(signal);

    for (const item of items.filter(isApplicable)) {
      if (retainedIds.has(item.id)) this.retainRecord(item);
      else this.applyRemoteRecord(item);
    }
    if (deletedIds.length > 0)
      await this.options.onDeleted?.(deletedIds.filter((id) => !this.collection.getEntry(id)));
    await flushWrites();
    throwIfAborted(signal);
  }

  private retainRecord({ id, revision }: RemoteRecord): void {
    const entry = this.collection.getEntry(id);
    if (entry)
      void this.collection.setEntry(id, { ...entry, revision, change: createLocalChange(entry.change) });
  }

  private applyRemoteRecord({ id, revision, formatVersion, data }: RemoteRecord): void {
    const { options } = this.collection;
    const remote = data === null ? null : parseRecord(options, formatVersion, data);
    if (remote === undefined) {
      this.canRestartDownload = false;
      void this.cursorValue.set({ ...this.getCursor(), hasUnreadableRecords: true });
      return;
    }
    const local = this.collection.getEntry(id);
    const merged = mergeRemoteRecord(local, remote, revision, options.deviceOnlyFields);
    void this.collection.setEntry(id, merged);
    if (merged?.conflict && !local?.conflict) this.options.onConflict?.(remote);
  }

  private async resolveConflicts(signal: AbortSignal): Promise<void> {
    for (const id of this.collection.findIds((entry) => entry?.conflict !== undefined)) {
      throwIfAborted(signal);
      const { data, conflict } = this.collection.getEntry(id) ?? {};
      if (!data || !conflict) continue;
      const defaultResolution = conflict.data ? 'both' : 'remote';
      const resolution = this.options.chooseResolution?.(data, conflict.data) ?? defaultResolution;
      if (resolution !== 'ask') await resolveConflict(this.collection, id, resolution);
    }
  }

  /**
   * Resets the cursor to 0 when a stored record is corrupt or an earlier download could not be parsed. The new
   * download replaces the corrupt record, and an updated app may now support the newer format version.
   */
  private restartDownloadIfUnreadable(): void {
    const hasCorruptRecords = this.collection.findIds((entry) => entry === undefined).length > 0;
    if (!this.canRestartDownload || !(hasCorruptRecords || this.getCursor().hasUnreadableRecords)) return;
    this.canRestartDownload = false;
    void this.cursorValue.set(INITIAL_CURSOR);
  }

  private getCursor(): z.infer<typeof cursorSchema> {
    return this.cursorValue.get() ?? INITIAL_CURSOR;
  }
}
