import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Identified, RecordCollection, RecordQuery } from '@/storage/record-collection';
import type { StoredValue } from '@/storage/stored-value';

export type NewestRecords<Value> = { records: Value[] | undefined; loadMore: () => void };

function skipSubscription(): () => void {
  return () => {};
}

/** Subscribes only while the screen is focused, so that a counter tap never re-renders a list behind it. */
function useFocusedSnapshot<Value extends Identified, Snapshot>(
  collection: RecordCollection<Value>,
  getSnapshot: () => Snapshot,
): Snapshot {
  return useSyncExternalStore(useIsFocused() ? collection.subscribe : skipSubscription, getSnapshot);
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}

/**
 * Loads the records of `query`, and returns true once they are in memory. Throws a load failure to the error
 * boundary.
 */
export function useIsLoaded<Value extends Identified>(
  collection: RecordCollection<Value>,
  query: RecordQuery,
): boolean {
  const isLoaded = useFocusedSnapshot(collection, () => collection.isLoaded(query));
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!isLoaded) collection.load(query).catch(setError);
  }, [collection, query, isLoaded]);

  if (error) throw error;
  return isLoaded;
}

/** Returns undefined for a missing record, and while it is loading. */
export function useRecord<Value extends Identified>(
  collection: RecordCollection<Value>,
  id: string | undefined,
): Value | undefined {
  useIsLoaded(collection, { ids: id === undefined ? [] : [id] });
  return useSyncExternalStore(collection.subscribe, () =>
    id === undefined ? undefined : collection.get(id),
  );
}

/** Returns the loaded records. For a collection without getGroups, these are all of its records. */
export function useRecords<Value extends Identified>(collection: RecordCollection<Value>): Value[] {
  return useFocusedSnapshot(collection, collection.listLoaded);
}

/** Returns the groups in descending order, without loading their records. */
export function useGroups<Value extends Identified>(collection: RecordCollection<Value>): string[] {
  return useFocusedSnapshot(collection, collection.listGroups);
}

/** Returns every record of `groups`, or undefined while they are loading. */
export function useGroupRecords<Value extends Identified>(
  collection: RecordCollection<Value>,
  groups: string[],
): Value[] | undefined {
  const isLoaded = useIsLoaded(collection, { groups });
  const records = useRecords(collection);
  if (!isLoaded) return undefined;

  const selectedGroups = new Set(groups);
  return records.filter((record) =>
    collection.options.getGroups?.(record).some((group) => selectedGroups.has(group)),
  );
}

/**
 * Returns the records of the newest `groupsPerStep` groups. Each loadMore call adds the next `groupsPerStep` groups.
 */
export function useNewestRecords<Value extends Identified>(
  collection: RecordCollection<Value>,
  groupsPerStep: number,
): NewestRecords<Value> {
  const groups = useGroups(collection);
  const [requestedCount, setRequestedCount] = useState(groupsPerStep);
  const isLoaded = useIsLoaded(collection, { groups: groups.slice(0, requestedCount) });
  const shownCount = isLoaded ? requestedCount : Math.max(requestedCount - groupsPerStep, groupsPerStep);
  const records = useGroupRecords(collection, groups.slice(0, shownCount));

  function loadMore(): void {
    if (isLoaded && requestedCount < groups.length) setRequestedCount(requestedCount + groupsPerStep);
  }

  return { records, loadMore };
}
