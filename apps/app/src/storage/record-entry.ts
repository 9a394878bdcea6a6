import { randomUUID } from 'expo-crypto';
import { getFormatVersion, parseEnvelope, parseRecord, type RecordFormat } from './record-format';

/** Identifies one local version of a record to the server. */
export type LocalChange = { changeId: string; attempt: number };

/** A record with its sync state. They are stored together, so that an interrupted write cannot separate them. */
export type RecordEntry<Value> = {
  /** Null for a deletion that the server has not confirmed. */
  data: Value | null;
  /** The server revision that this device last saw. */
  revision?: number;
  /** Present while the server has not confirmed `data`. */
  change?: LocalChange;
  /**
   * Present while the server's version, `conflict.data`, conflicts with the local `data`. If both are kept, the
   * server's version is saved as a new record with the id `copyId`.
   */
  conflict?: { data: Value | null; copyId: string };
};

let launchId: string | undefined;
let lastAttempt = 0;

/**
 * Returns a change with a higher `attempt`. It reuses the changeId of `unconfirmed`, because the server may have
 * stored that change without its response arriving, and would treat a new changeId as a conflict.
 */
export function createLocalChange(unconfirmed?: LocalChange): LocalChange {
  launchId ??= randomUUID();
  lastAttempt = Math.max(lastAttempt, unconfirmed?.attempt ?? 0) + 1;
  return { changeId: unconfirmed?.changeId ?? launchId, attempt: lastAttempt };
}

export function encodeEntry<Value>(format: RecordFormat<Value>, entry: RecordEntry<Value>): string {
  return JSON.stringify({ version: getFormatVersion(format), ...entry });
}

/** Returns undefined when `text` is corrupt or has a newer format version. */
export function decodeEntry<Value>(
  format: RecordFormat<Value>,
  text: string,
): RecordEntry<Value> | undefined {
  const envelope = parseEnvelope<RecordEntry<unknown>>(text);
  if (!envelope) return undefined;

  const { version, conflict, ...entry } = envelope;
  const parseData = (data: unknown): Value | null | undefined =>
    data === null ? null : parseRecord(format, version, data);
  const data = parseData(entry.data);
  if (data === undefined) return undefined;
  if (!conflict) return { ...entry, data };

  const otherData = parseData(conflict.data);
  return otherData === undefined ? undefined : { ...entry, data, conflict: { ...conflict, data: otherData } };
}
