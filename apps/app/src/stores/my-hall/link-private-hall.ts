import { moveHallRecords } from '@/stores/balance/move-hall-records';
import { listHallDays } from '@/stores/hall-analysis/hall-analyses';
import { moveHallAnalyses } from '@/stores/hall-analysis/move-hall-analyses';
import { moveSeatLists } from '@/stores/hall-analysis/seat-lists';
import { moveHallNotes } from '@/stores/halls/hall-notes';
import { recentHallCollection, saveRecentHall } from '@/stores/halls/recent-halls';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import type { HallReference } from '@/utils/halls/hall-reference';

/** Moves every record of `privateHall` to `listedHall`. Repeating an interrupted call moves the rest. */
export async function linkPrivateHall(
  privateHall: HallReference,
  listedHall: HallReference,
  resolution: OverlapResolution,
): Promise<void> {
  // Keeps privateHall reachable in PrivateHallList in case some of its saved days are not moved.
  saveRecentHall(privateHall);
  moveHallNotes(privateHall.id, listedHall);
  moveSeatLists(privateHall.id, listedHall);
  await moveHallRecords(privateHall.id, listedHall);
  await moveHallAnalyses(privateHall.id, listedHall, resolution);
  saveRecentHall(listedHall);
  if (listHallDays(privateHall.id).length === 0) await recentHallCollection.remove(privateHall.id);
}
