import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { RecordCollection } from '@/storage/record-collection';

function skipSubscription(): () => void {
  return () => {};
}

export function useRecord<Value extends { id: string }>(
  collection: RecordCollection<Value>,
  id: string | undefined,
): Value | undefined {
  return useSyncExternalStore(collection.subscribe, () =>
    id === undefined ? undefined : collection.get(id),
  );
}

/** Subscribes only while the screen is focused, so that a counter tap never re-renders a list behind it. */
export function useRecords<Value extends { id: string }>(collection: RecordCollection<Value>): Value[] {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? collection.subscribe : skipSubscription, collection.getAll);
}
