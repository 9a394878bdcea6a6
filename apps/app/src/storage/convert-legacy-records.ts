import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashValue } from '@/utils/hash-value';
import type { Row } from './page';
import type { PageStore } from './page-store';
import { createLocalChange, decodeEntry, encodeEntry, type LocalChange } from './record-entry';
import { parseEnvelope, type RecordFormat } from './record-format';
import { removeKeys, splitIntoBatches } from './storage-keys';
import { flushWrites, reportUnreadableRecord } from './storage-writer';

type LegacySyncState = {
  revision: number;
  /** The hash of the record at `revision`. A different hash means a local edit. */
  hash: number | null;
  isDeleted: boolean;
  pendingUpload: LocalChange | null;
};

type CollectionFormat<Value> = RecordFormat<Value> & {
  isSynced?: boolean;
  deviceOnlyFields?: Partial<Value>;
};

/** The cost of multiGet is quadratic in its key count. */
const KEYS_PER_READ = 200;

/** Returns the texts under `keys` by record id, which is the part of the key after `prefix`. */
async function readTextsById(keys: string[], prefix: string): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  for (const batch of splitIntoBatches(keys, KEYS_PER_READ)) {
    for (const [key, text] of await AsyncStorage.multiGet(batch))
      texts.set(key.slice(prefix.length), text ?? '');
  }
  return texts;
}

/** A record that is corrupt or missing becomes an unreadable row, which makes sync download it again. */
function convertRecord<Value>(format: CollectionFormat<Value>, text = '', stateText = ''): Row<Value> {
  const state = parseEnvelope<{ data: LegacySyncState }>(stateText)?.data;
  const record = text === '' && state?.isDeleted ? { data: null } : decodeEntry(format, text);
  if (!record) {
    reportUnreadableRecord();
    return { text: text.replaceAll('\n', ' '), entry: undefined };
  }

  const storedData = parseEnvelope<{ data: object }>(text)?.data;
  const isConfirmed =
    state?.pendingUpload === null && state.hash === hashValue({ ...storedData, ...format.deviceOnlyFields });
  const unconfirmed = state?.pendingUpload ?? undefined;
  const change = format.isSynced && !isConfirmed ? createLocalChange(unconfirmed) : undefined;
  const entry = { data: record.data, revision: state?.revision, change };
  return { text: encodeEntry(format, entry), entry };
}

/**
 * Moves the records of app version 1.0 into `pages`. That version stored each record under "<owner>/<name>/<id>" and
 * its sync state under "<owner>/sync-state/<name>/<id>". The old keys are removed only after the pages are written,
 * so an interrupted conversion can be repeated.
 */
export async function convertLegacyRecords<Value>(
  pages: PageStore<Value>,
  format: CollectionFormat<Value>,
  collectionKey: string,
  storageKeys: readonly string[],
): Promise<void> {
  const recordPrefix = `${collectionKey}/`;
  const statePrefix = recordPrefix.replace('/', '/sync-state/');
  const recordKeys = storageKeys.filter((key) => key.startsWith(recordPrefix));
  const stateKeys = storageKeys.filter((key) => key.startsWith(statePrefix));
  if (recordKeys.length + stateKeys.length === 0) return;

  const texts = await readTextsById(recordKeys, recordPrefix);
  const stateTexts = await readTextsById(stateKeys, statePrefix);
  const ids = [...new Set([...texts.keys(), ...stateTexts.keys()])];
  await pages.readPages(pages.findUnloadedPages(ids));
  for (const id of ids) {
    if (!pages.getRow(id)) void pages.setRow(id, convertRecord(format, texts.get(id), stateTexts.get(id)));
  }
  await flushWrites();
  await removeKeys([...recordKeys, ...stateKeys]);
}
