import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { RecordEntry } from '@/storage/record-entry';

/**
 * Returns the entry that results when the server has `remote` at `revision`; null `remote` is a deletion.
 * An undefined result removes the entry.
 */
export function mergeRemoteRecord<Value extends object>(
  local: RecordEntry<Value> | undefined,
  remote: Value | null,
  revision: number,
  deviceOnlyFields: Partial<Value> = {},
): RecordEntry<Value> | undefined {
  // There is no local record, or its deletion is unconfirmed. In both cases the server's version applies.
  if (!local?.data) return remote ? { data: remote, revision } : undefined;

  const isDiverged = local.change && hashKey([{ ...local.data, ...deviceOnlyFields }]) !== hashKey([remote]);
  if (!isDiverged) {
    const deviceOnlyData = Object.entries(local.data).filter(([field]) => field in deviceOnlyFields);
    return remote ? { data: { ...remote, ...Object.fromEntries(deviceOnlyData) }, revision } : undefined;
  }

  // A local record without a revision was never synced, so it does not conflict with an earlier deletion of its id.
  if (!remote && !local.revision) return { ...local, revision };
  return { ...local, revision, conflict: { data: remote, copyId: local.conflict?.copyId ?? randomUUID() } };
}
