import { z } from 'zod';
import { StoredValue } from '@/storage/stored-value';
import { seatListSchema, type SeatList } from '@/utils/hall-analysis/seats/seats';
import type { HallReference } from '@/utils/halls/hall-reference';

/** One day's lists, one per hall and model, the latest first. */
export const seatListsValue = new StoredValue({
  name: 'seat-lists',
  scope: 'owner',
  schema: z.object({ lists: z.array(seatListSchema) }),
});

export function isSameSeatList(left: SeatList, right: Omit<SeatList, 'seats'>): boolean {
  return left.date === right.date && left.hall?.id === right.hall?.id && left.modelId === right.modelId;
}

/** Also removes the lists of other dates. */
export function saveSeatList(list: SeatList): void {
  const otherLists = (seatListsValue.get()?.lists ?? []).filter(
    (other) => other.date === list.date && !isSameSeatList(other, list),
  );
  void seatListsValue.set({ lists: [list, ...otherLists] });
}

export function moveSeatLists(sourceHallId: string, { id, name }: HallReference): void {
  const lists = seatListsValue.get()?.lists;
  if (!lists) return;
  void seatListsValue.set({
    lists: lists.map((list) => (list.hall?.id === sourceHallId ? { ...list, hall: { id, name } } : list)),
  });
}
