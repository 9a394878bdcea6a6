import { moveHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import type { HallReference } from '@/utils/halls/hall-reference';
import { medalAdjustmentCollection } from './stored-medals';

/** Moves a hall's play sessions, stored medals and remembered rates to `targetHall`. */
export async function moveHallRecords(sourceHallId: string, targetHall: HallReference): Promise<void> {
  const hall = { hallId: targetHall.id, hallName: targetHall.name };
  await playSessionCollection.load('all');
  // updatedAt is kept, because it is the last known playing time of a session that was left open.
  for (const session of playSessionCollection.listLoaded()) {
    if (session.hallId === sourceHallId) void playSessionCollection.save({ ...session, ...hall });
  }
  for (const adjustment of medalAdjustmentCollection.listLoaded()) {
    if (adjustment.hallId === sourceHallId) void medalAdjustmentCollection.save({ ...adjustment, ...hall });
  }
  moveHallDefaults(sourceHallId, targetHall.id);
}
