import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import type { RecordRow, StoredChange, SyncCounters } from './sync.repository.ts';
import type { SyncChange, SyncRecord, UploadResult } from './sync.schemas.ts';

export type RecordKind = {
  name: string;
  /** Validates the fields that every format version has. Other fields are stored unchanged. */
  schema: z.ZodType;
  maxBytes: number;
};

type UploadPlan = { result: UploadResult; rows: RecordRow[]; counters: SyncCounters };

export const USER_QUOTA_BYTES = 200_000_000;

/** Added to the size of every row, so that deleted records, which have no document, also count towards the quota. */
const ROW_OVERHEAD_BYTES = 100;

/**
 * The app creates one changeId per launch, so this covers the last 20 launches that changed a record, on any device.
 */
const MAX_REPLACED_CHANGE_COUNT = 20;

export function convertToSyncRecord({ id, revision, formatVersion, document }: RecordRow): SyncRecord {
  return { id, revision, formatVersion, data: document === null ? null : JSON.parse(document) };
}

function getRowBytes(document: string | null): number {
  return ROW_OVERHEAD_BYTES + Buffer.byteLength(document ?? '');
}

/**
 * Returns true when `change` may replace `stored`: its baseRevision is the stored revision, or it is a later attempt
 * with the same changeId, whose device did not receive the response to the stored attempt.
 */
function isBasedOn(change: SyncChange, stored: RecordRow): boolean {
  return (
    change.baseRevision === stored.revision ||
    (change.changeId === stored.changeId && change.attempt > stored.attempt)
  );
}

/** Returns true when `change` was stored by an earlier request and has since been replaced by another change. */
function isSuperseded(change: SyncChange, stored: RecordRow): boolean {
  return stored.replacedChanges.some(
    ({ changeId, attempt }) => changeId === change.changeId && attempt === change.attempt,
  );
}

function listReplacedChanges(change: SyncChange, stored: RecordRow | undefined): StoredChange[] {
  if (!stored) return [];
  return [{ changeId: stored.changeId, attempt: stored.attempt }, ...stored.replacedChanges]
    .filter(({ changeId }) => changeId !== change.changeId)
    .slice(0, MAX_REPLACED_CHANGE_COUNT);
}

function isValidChange(kind: RecordKind, { id, data }: SyncChange, document: string | null): boolean {
  if (data === null) return true;
  return getRowBytes(document) <= kind.maxBytes && data.id === id && kind.schema.safeParse(data).success;
}

/** Accepts or rejects each change independently, so that an invalid record does not block the rest of the batch. */
export function planUpload(
  kind: RecordKind,
  changes: SyncChange[],
  storedRows: RecordRow[],
  { revision, byteCount }: SyncCounters,
): UploadPlan {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const result: UploadResult = { accepted: [], conflicts: [], supersededIds: [], rejectedIds: [] };
  const rows: RecordRow[] = [];

  for (const change of changes) {
    const { id, changeId, attempt, formatVersion, data } = change;
    const stored = storedRowsById.get(id);

    if (stored && !isBasedOn(change, stored)) {
      const record = convertToSyncRecord(stored);
      if (isDeepStrictEqual(record.data, data)) {
        result.accepted.push({ id, revision: stored.revision });
      } else {
        result.conflicts.push(record);
        if (isSuperseded(change, stored)) result.supersededIds.push(id);
      }
      continue;
    }

    const document = data === null ? null : JSON.stringify(data);
    const addedBytes = getRowBytes(document) - (stored ? getRowBytes(stored.document) : 0);
    if (!isValidChange(kind, change, document) || byteCount + addedBytes > USER_QUOTA_BYTES) {
      result.rejectedIds.push(id);
      continue;
    }

    revision += 1;
    byteCount += addedBytes;
    const replacedChanges = listReplacedChanges(change, stored);
    rows.push({ id, revision, changeId, attempt, replacedChanges, formatVersion, document });
    result.accepted.push({ id, revision });
  }
  return { result, rows, counters: { revision, byteCount } };
}
