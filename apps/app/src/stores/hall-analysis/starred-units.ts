import { getTokyoDate } from '@rokuscope/shared';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import type { HallReference } from '@/utils/halls/hall-reference';

const starredUnitSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  hallId: z.string(),
  hallName: z.string(),
  unit: z.number(),
  modelId: z.string().nullable(),
  modelName: z.string(),
});

/** A unit that the player plans to play on `date`. */
export type StarredUnit = z.infer<typeof starredUnitSchema>;

export const starredUnitCollection = new RecordCollection({
  name: 'starred-units',
  scope: 'owner',
  schema: starredUnitSchema,
});

export function getStarredUnitId({
  date,
  hallId,
  unit,
}: Pick<StarredUnit, 'date' | 'hallId' | 'unit'>): string {
  return `${date}/${hallId}/${unit}`;
}

/** Also removes the stars of past dates. */
export function saveStarredUnit(unit: Omit<StarredUnit, 'id'>): void {
  const today = getTokyoDate(new Date());
  for (const { id, date } of starredUnitCollection.listLoaded()) {
    if (date < today) void starredUnitCollection.remove(id);
  }
  void starredUnitCollection.save(starredUnitSchema.parse({ ...unit, id: getStarredUnitId(unit) }));
}

export function moveStarredUnits(sourceHallId: string, targetHall: HallReference): void {
  for (const unit of starredUnitCollection.listLoaded()) {
    if (unit.hallId !== sourceHallId) continue;
    void starredUnitCollection.remove(unit.id);
    saveStarredUnit({ ...unit, hallId: targetHall.id, hallName: targetHall.name });
  }
}
