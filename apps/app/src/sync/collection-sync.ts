import { SYNC_BATCH_SIZE } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import type { SyncChange, SyncRecord, SyncRequest, SyncResponse, UploadResult } from '@/api/generated/client';
import { hashValue } from '@/utils/hash-value';
import type { RecordCollection } from '@/storage/record-collection';
import { getFormatVersion, parseRecord } from '@/storage/record-format';
import {
  createSyncStateCollection,
  syncCursorCollection,
  type SyncCursor,
  type SyncState,
} from './sync-state';

/** At up to 3 UTF-8 bytes per character, two batches fit in the server's 4 MB body limit. */
const MAX_BATCH_LENGTH = 600_000;

const HASHES_PER_TASK = 20;

/** `conflictOriginId` marks an unresolved conflict copy. It is merged separately from the content. */
export type SyncedRecord = { id: string; conflictOriginId?: string };

/** What the other device did. */
type ConflictCause = 'edit' | 'deletion';

export type SyncOptions<Value extends SyncedRecord> = {
  /** An 'owner' collection whose ids are random UUIDs. */
  collection: RecordCollection<Value>;
  sendRequest: (request: SyncRequest, options: { signal: AbortSignal }) => Promise<SyncResponse>;
  /** Fields that stay on this device, with the values that other devices get. */
  deviceOnlyFields?: Partial<Value>;
  /**
   * Called when the local version of `sourceId` has been saved as `copy`, before the server's version replaces it.
   * With this option, a copy gets a `conflictOriginId`, and an edit of a deleted record is copied too.
   */
  onConflictCopy?: (sourceId: string, copy: Value, cause: ConflictCause) => void;
};

/** `signal` aborts when the account changes; the collections then belong to another owner. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The account changed during sync');
}

async function confirmWrites(writes: Promise<boolean>[], signal: AbortSignal): Promise<void> {
  if ((await Promise.all(writes)).includes(false))
    throw new Error('Device storage rejected a write during sync');
  throwIfAborted(signal);
}

/** Syncs one collection. Each step can be repeated, so the app may be killed between any two writes. */
export class CollectionSync<Value extends SyncedRecord> {
  private readonly records: RecordCollection<Value>;
  private readonly states: RecordCollection<SyncState>;
  /** Records are immutable, so each version is hashed once. */
  private readonly hashes = new WeakMap<Value, number>();

  constructor(private readonly options: SyncOptions<Value>) {
    this.records = options.collection;
    this.states = createSyncStateCollection(this.records.name);
    this.records.addRemovalListener((id) => {
      const state = this.states.get(id);
      if (state) void this.states.save({ ...state, isDeleted: true });
    });
  }

  subscribe(listener: () => void): () => void {
    return this.records.subscribe(listener);
  }

  /** Fills the hash cache in short tasks, so that the first getPendingIds after a launch does not block input. */
  async cacheHashes(): Promise<void> {
    const unhashedRecords = this.records.getAll().filter((record) => !this.hashes.has(record));
    for (const [index, record] of unhashedRecords.entries()) {
      this.getHash(record);
      if ((index + 1) % HASHES_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }

  /** Returns the ids whose edit or deletion the server has not confirmed. */
  getPendingIds(): string[] {
    const edits = this.records.getAll().filter((record) => this.isEdited(record));
    const deletions = this.states.getAll().filter(({ id, isDeleted }) => isDeleted && !this.records.get(id));
    return [...edits, ...deletions].map(({ id }) => id);
  }

  /** True when the server has confirmed any version of the record. */
  isUploaded(id: string): boolean {
    return (this.states.get(id)?.revision ?? 0) > 0;
  }

  /** Reopens the conflict if the server refuses the deletion of `originId`, so that the two never both count. */
  markReplaced(originId: string, replacementId: string): void {
    const state = this.states.get(originId);
    if (state) void this.states.save({ ...state, replacementId });
  }

  /** Restarts the download when a synced record is missing from storage, or a newer app version wrote it. */
  restoreMissingRecords(): void {
    const missing = this.states.getAll().filter(({ id, isDeleted }) => !isDeleted && !this.records.get(id));
    if (missing.length > 0 || this.getCursor().hasUnreadableRecords)
      void syncCursorCollection.remove(this.records.name);
    for (const { id } of missing) void this.states.remove(id);
  }

  /** Uploads the changes of `ids` and downloads everything after the stored cursor. */
  async exchangeChanges(ids: string[], signal: AbortSignal): Promise<void> {
    let remainingIds = ids;
    let hasMore = true;
    while (hasMore || remainingIds.length > 0) {
      const changes = await this.prepareBatch(remainingIds, signal);
      const { cursor } = this.getCursor();
      const response = await this.options.sendRequest({ cursor, changes }, { signal });
      await this.applyUploadResult(changes, response.upload, signal);
      // A record with a pending upload gets the server's version in the result of that upload.
      await this.applyRemoteRecords(
        response.items.filter(({ id, revision }) => {
          const state = this.states.get(id);
          return !state || (state.pendingUpload === null && state.revision < revision);
        }),
        signal,
      );
      if (response.nextCursor !== cursor)
        await confirmWrites([this.saveCursor({ cursor: response.nextCursor })], signal);
      remainingIds = remainingIds.slice(changes.length);
      hasMore = response.hasMore;
    }
  }

  /** Returns the changes of as many leading `ids` as fit in one request, after marking them as pending. */
  async prepareBatch(ids: string[], signal: AbortSignal): Promise<SyncChange[]> {
    throwIfAborted(signal);
    const formatVersion = getFormatVersion(this.records.format);
    const changes: SyncChange[] = [];
    const writes: Promise<boolean>[] = [];
    let batchLength = 0;
    for (const id of ids.slice(0, SYNC_BATCH_SIZE)) {
      const record = this.records.get(id);
      const data = record ? this.getSyncedData(record) : null;
      batchLength += JSON.stringify(data).length;
      if (batchLength > MAX_BATCH_LENGTH && changes.length > 0) break;

      const state = this.states.get(id) ?? { id, revision: 0, hash: null, pendingUpload: null };
      const pendingUpload = {
        changeId: state.pendingUpload?.changeId ?? randomUUID(),
        attempt: (state.pendingUpload?.attempt ?? 0) + 1,
      };
      writes.push(this.states.save({ ...state, isDeleted: !record, pendingUpload }));
      changes.push({ id, data, formatVersion, baseRevision: state.revision, ...pendingUpload });
    }
    await confirmWrites(writes, signal);
    return changes;
  }

  /** A rejected change stays pending. */
  async applyUploadResult(changes: SyncChange[], result: UploadResult, signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    const sentData = new Map(changes.map(({ id, data }) => [id, data]));
    const writes = result.accepted.map(({ id, revision }) => {
      const data = sentData.get(id);
      return data ? this.saveState(data as Value, revision) : this.states.remove(id);
    });
    await confirmWrites(writes, signal);
    await this.applyRemoteRecords(result.conflicts, signal);
  }

  /** Writes records before states: a state that is newer than its record would upload the old record. */
  private async applyRemoteRecords(items: SyncRecord[], signal: AbortSignal): Promise<void> {
    const recordWrites: Promise<boolean>[] = [];
    const stateWriters: (() => Promise<boolean>)[] = [];
    for (const { id, revision, formatVersion, data } of items) {
      const remote = data && parseRecord(this.records.format, formatVersion, data);
      if (remote) {
        recordWrites.push(...this.replaceRecord(remote));
        stateWriters.push(() => this.saveState(remote, revision));
      } else if (data === null) {
        recordWrites.push(...this.removeRecord(id));
        stateWriters.push(() => this.states.remove(id));
      } else {
        recordWrites.push(this.saveCursor({ hasUnreadableRecords: true }));
      }
    }
    await confirmWrites(recordWrites, signal);
    await confirmWrites(
      stateWriters.map((writeState) => writeState()),
      signal,
    );
  }

  /** Keeps the local version as a new record when both devices edited the content. Resolving is no such edit. */
  private replaceRecord(remote: Value): Promise<boolean>[] {
    const local = this.records.get(remote.id);
    if (!local) return [...this.reopenConflict(remote.id), this.records.save(remote)];
    if (this.getHash(local) === this.getHash(remote)) return [];

    const state = this.states.get(local.id);
    const baseHash = state?.contentHash ?? state?.hash;
    const localHash = this.getContentHash(local);
    const remoteHash = this.getContentHash(remote);
    const wasUnresolved = baseHash !== state?.hash;
    const conflictOriginId = wasUnresolved
      ? local.conflictOriginId && remote.conflictOriginId
      : (local.conflictOriginId ?? remote.conflictOriginId);

    if (localHash === baseHash || localHash === remoteHash)
      return [this.records.save({ ...remote, ...this.getDeviceOnlyData(local), conflictOriginId })];
    if (remoteHash === baseHash) return [this.records.save({ ...local, conflictOriginId })];
    return [
      this.saveCopy({ ...local, conflictOriginId }, 'edit'),
      this.records.save({ ...remote, conflictOriginId }),
    ];
  }

  private reopenConflict(originId: string): Promise<boolean>[] {
    const replacementId = this.states.get(originId)?.replacementId;
    const replacement = replacementId && this.records.get(replacementId);
    return replacement ? [this.records.save({ ...replacement, conflictOriginId: originId })] : [];
  }

  private removeRecord(id: string): Promise<boolean>[] {
    const local = this.records.get(id);
    if (!local) return [];
    if (this.options.onConflictCopy && this.getHash(local) !== this.states.get(id)?.hash)
      return [this.saveCopy(local, 'deletion'), this.records.remove(id)];
    return [this.records.remove(id)];
  }

  /** A copy of an unresolved copy refers to the same origin. */
  private saveCopy(local: Value, cause: ConflictCause): Promise<boolean> {
    const { onConflictCopy } = this.options;
    if (!onConflictCopy) return this.records.save({ ...local, id: randomUUID() });

    const copy = { ...local, id: randomUUID(), conflictOriginId: local.conflictOriginId ?? local.id };
    const write = this.records.save(copy);
    onConflictCopy(local.id, copy, cause);
    return write;
  }

  private getCursor(): SyncCursor {
    const id = this.records.name;
    return syncCursorCollection.get(id) ?? { id, cursor: 0, hasUnreadableRecords: false };
  }

  private saveCursor(changes: Partial<SyncCursor>): Promise<boolean> {
    return syncCursorCollection.save({ ...this.getCursor(), ...changes });
  }

  /** The user may have deleted the record while the request was in flight. */
  private saveState(serverRecord: Value, revision: number): Promise<boolean> {
    const { id } = serverRecord;
    return this.states.save({
      id,
      revision,
      hash: this.getHash(serverRecord),
      contentHash: this.getContentHash(serverRecord),
      isDeleted: !this.records.get(id),
      pendingUpload: null,
    });
  }

  private isEdited(record: Value): boolean {
    const state = this.states.get(record.id);
    return !state || state.pendingUpload !== null || state.hash !== this.getHash(record);
  }

  private getHash(record: Value): number {
    const hash = this.hashes.get(record) ?? hashValue(this.getSyncedData(record));
    this.hashes.set(record, hash);
    return hash;
  }

  private getContentHash(record: Value): number {
    return this.getHash(record.conflictOriginId ? { ...record, conflictOriginId: undefined } : record);
  }

  private getSyncedData(record: Value): Value {
    return { ...record, ...this.options.deviceOnlyFields };
  }

  private getDeviceOnlyData(record: Value): object {
    const { deviceOnlyFields = {} } = this.options;
    return Object.fromEntries(Object.entries(record).filter(([key]) => key in deviceOnlyFields));
  }
}
