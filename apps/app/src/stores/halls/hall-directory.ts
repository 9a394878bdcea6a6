import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DirectoryHall, HallDirectory } from '@/api/generated/client';
import { parseEnvelope } from '@/storage/record-format';
import { getStorageKey, splitIntoBatches, writeEntries } from '@/storage/storage-keys';

/** Each row has one hall's values in the order of `fields`. This halves the size of the JSON. */
type DirectoryPart = { directoryVersion: string; partCount: number; fields: string[]; rows: unknown[][] };

const KEY_PREFIX = `${getStorageKey('device', 'hall-directory', null)}#`;

/** Increment it when the app needs a field that stored directories lack; other versions are downloaded again. */
const FORMAT_VERSION = 1;

/** About 300 kB. Android cannot read an AsyncStorage entry of more than 2 MB. */
const HALLS_PER_PART = 1000;

async function listPartKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readPart(partIndex: number): Promise<DirectoryPart | undefined> {
  const envelope = parseEnvelope<{ data: DirectoryPart }>(
    (await AsyncStorage.getItem(KEY_PREFIX + partIndex)) ?? '',
  );
  return envelope?.version === FORMAT_VERSION ? envelope.data : undefined;
}

function unpackHalls({ fields, rows }: DirectoryPart): DirectoryHall[] {
  return rows.map((row) => {
    const hall: Record<string, unknown> = {};
    fields.forEach((field, index) => (hall[field] = row[index]));
    return hall as unknown as DirectoryHall;
  });
}

/** Returns null when no directory is stored, or when an interrupted write left parts of two versions. */
export async function readStoredDirectory(): Promise<HallDirectory | null> {
  const firstPart = await readPart(0);
  if (!firstPart) return null;
  const halls = unpackHalls(firstPart);
  for (let partIndex = 1; partIndex < firstPart.partCount; partIndex += 1) {
    const part = await readPart(partIndex);
    if (part?.directoryVersion !== firstPart.directoryVersion) return null;
    halls.push(...unpackHalls(part));
  }
  return { version: firstPart.directoryVersion, halls };
}

export async function writeStoredDirectory({ version, halls }: HallDirectory): Promise<void> {
  const textsByKey = new Map<string, string | null>((await listPartKeys()).map((key) => [key, null]));
  const batches = splitIntoBatches(halls, HALLS_PER_PART);
  for (const [partIndex, batch] of batches.entries()) {
    const fields = Object.keys(batch[0]) as (keyof DirectoryHall)[];
    const rows = batch.map((hall) => fields.map((field) => hall[field]));
    const data: DirectoryPart = { directoryVersion: version, partCount: batches.length, fields, rows };
    textsByKey.set(KEY_PREFIX + partIndex, JSON.stringify({ version: FORMAT_VERSION, data }));
  }
  await writeEntries([...textsByKey]);
}
