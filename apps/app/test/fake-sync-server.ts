import { z } from 'zod';
import { convertToSyncRecord, planUpload } from '../../../packages/api/src/sync/plan-upload';

// The page limits of the server's SyncRepository.
const PAGE_ROW_COUNT = 500;
const PAGE_LENGTH = 1_000_000;

/** One member's records of one kind, in memory. Uploads go through the server's own rules. */
export function createFakeSyncServer(initialRows = [], defaultFormatVersion = 1) {
  const kind = { name: 'record', schema: z.unknown(), maxBytes: 500_000 };
  const rows = new Map(initialRows.map((row) => [row.id, row]));
  let counters = { revision: Math.max(0, ...initialRows.map(({ revision }) => revision)), byteCount: 0 };

  function uploadChanges(changes) {
    const plan = planUpload(
      kind,
      JSON.parse(JSON.stringify(changes)),
      changes.flatMap(({ id }) => rows.get(id) ?? []),
      counters,
    );
    for (const row of plan.rows) rows.set(row.id, row);
    counters = plan.counters;
    return plan.result;
  }

  return {
    uploadChanges,
    syncRecords({ cursor, changes }) {
      const upload = uploadChanges(changes);
      const newRows = [...rows.values()]
        .filter(({ revision }) => revision > cursor)
        .sort((left, right) => left.revision - right.revision);
      const items = [];
      let pageLength = 0;
      for (const row of newRows.slice(0, PAGE_ROW_COUNT)) {
        if (pageLength < PAGE_LENGTH) items.push(convertToSyncRecord(row));
        pageLength += row.document?.length ?? 0;
      }
      return {
        upload,
        items,
        nextCursor: items.at(-1)?.revision ?? cursor,
        hasMore: newRows.length > items.length,
      };
    },
    /** Simulates an upload by another device that has the current revision. Null `data` deletes the record. */
    writeRecord(id, data, formatVersion = defaultFormatVersion) {
      uploadChanges([
        { id, data, formatVersion, baseRevision: rows.get(id)?.revision ?? 0, changeId: 'other', attempt: 1 },
      ]);
    },
    getRecords: () => [...rows.values()].flatMap((row) => convertToSyncRecord(row).data ?? []),
  };
}
