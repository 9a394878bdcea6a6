import { unpackRows, type HallDay } from '@/utils/hall-analysis/hall-analysis';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import type { HallReference } from '@/utils/halls/hall-reference';
import { deleteHallAnalyses, listHallDays, loadHallAnalyses, saveHallDay } from './hall-analyses';
import { moveStarredUnits } from './starred-units';

/** Returns the dates that are saved under both halls, newest first. */
export function listOverlappingDates(sourceHallId: string, targetHallId: string): string[] {
  const targetDates = new Set(listHallDays(targetHallId).map(({ date }) => date));
  return listHallDays(sourceHallId).flatMap(({ date }) => (targetDates.has(date) ? date : []));
}

/** Moves a saved day to another hall or date. Returns the new analysis id, or undefined when nothing was moved. */
export async function moveHallDay(
  source: HallDay,
  target: { hall: HallReference; date: string },
  resolution: OverlapResolution,
): Promise<string | undefined> {
  const analysis = (await loadHallAnalyses(source)).at(0);
  if (!analysis || (source.hallId === target.hall.id && source.date === target.date)) return undefined;

  const rows = unpackRows(analysis.table);
  const result = await saveHallDay({ ...target, rows }, resolution, analysis.summary);
  if (result?.isStored) await deleteHallAnalyses(source);
  return result?.analysisId;
}

/** Moves every saved day and starred unit. With 'skip', a date that both halls have stays at the source hall. */
export async function moveHallAnalyses(
  sourceHallId: string,
  targetHall: HallReference,
  resolution: OverlapResolution,
): Promise<void> {
  moveStarredUnits(sourceHallId, targetHall);
  for (const day of listHallDays(sourceHallId))
    await moveHallDay(day, { hall: targetHall, date: day.date }, resolution);
}
