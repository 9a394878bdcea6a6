import { randomUUID } from 'expo-crypto';
import { syncHallAnalyses } from '@/api/generated/client';
import { HallAnalysis as hallAnalysisSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from '@/sync/collection-sync';
import {
  isSameHallDay,
  packRows,
  unpackRows,
  type HallAnalysis,
  type HallDay,
  type HallDayRows,
} from '@/utils/hall-analysis/hall-analysis';
import { mergeRows } from '@/utils/hall-analysis/merge-rows';
import {
  getAnalysisGroup,
  listSavedDays,
  parseAnalysisGroup,
  type OverlapResolution,
  type SavedDay,
} from '@/utils/hall-analysis/saved-days';
import { yieldToEventLoop } from '@/utils/run-in-slices';
import { sortNewestFirst } from '@/utils/sort-newest-first';

export const hallAnalysisCollection = new RecordCollection<HallAnalysis>({
  name: 'hall-analyses',
  scope: 'owner',
  schema: hallAnalysisSchema,
  isSynced: true,
  getGroups: (analysis) => [getAnalysisGroup(analysis)],
});

export const hallAnalysisSync = new CollectionSync({
  collection: hallAnalysisCollection,
  sendRequest: syncHallAnalyses,
});

/** Newest first. */
export function listHallDays(hallId: string): SavedDay[] {
  return listSavedDays(hallAnalysisCollection.listGroups()).filter((day) => day.hallId === hallId);
}

/** Returns every analysis of one hall and date, the latest first. */
export async function loadHallAnalyses(hallDay: HallDay): Promise<HallAnalysis[]> {
  const groups = hallAnalysisCollection
    .listGroups()
    .filter((group) => isSameHallDay(parseAnalysisGroup(group), hallDay));
  await hallAnalysisCollection.load({ groups });
  const analyses = hallAnalysisCollection.listLoaded().filter((analysis) => isSameHallDay(analysis, hallDay));
  return sortNewestFirst(analyses, ({ createdAt }) => createdAt);
}

export async function deleteHallAnalyses(hallDay: HallDay): Promise<void> {
  for (const { id } of await loadHallAnalyses(hallDay)) void hallAnalysisCollection.remove(id);
}

/**
 * Saves `rows` as a new analysis, and removes the earlier ones of that hall and date once it is in storage.
 * Returns undefined when the day is already saved and `resolution` is 'skip'.
 */
export async function saveHallDay(
  { hall, date, rows }: HallDayRows,
  resolution: OverlapResolution,
  summary: string | null = null,
): Promise<{ analysisId: string; isStored: boolean } | undefined> {
  const savedAnalyses = await loadHallAnalyses({ hallId: hall.id, date });
  const saved = savedAnalyses.at(0);
  if (saved && resolution === 'skip') return undefined;

  const isMerged = saved && resolution === 'merge';
  const analysis: HallAnalysis = {
    id: randomUUID(),
    hallId: hall.id,
    hallName: hall.name,
    date,
    table: packRows(isMerged ? mergeRows(unpackRows(saved.table), rows) : rows),
    summary: isMerged ? null : summary,
    // The latest createdAt of a hall and date wins, so it must exceed saved.createdAt even if that device's clock is
    // ahead.
    createdAt: new Date(Math.max(Date.now(), saved ? Date.parse(saved.createdAt) + 1 : 0)).toISOString(),
  };
  const isStored = await hallAnalysisCollection.save(analysis);
  if (isStored) for (const { id } of savedAnalyses) void hallAnalysisCollection.remove(id);
  return { analysisId: analysis.id, isStored };
}

/**
 * Yields to the event loop between days, so that saving a year does not block the UI. Returns the new analysis ids.
 */
export async function saveHallDays(days: HallDayRows[], resolution: OverlapResolution): Promise<string[]> {
  const analysisIds: string[] = [];
  for (const day of days) {
    if (analysisIds.length > 0) await yieldToEventLoop();
    const result = await saveHallDay(day, resolution);
    if (result) analysisIds.push(result.analysisId);
  }
  return analysisIds;
}

export function saveHallSummary(analysisId: string, summary: string): void {
  const analysis = hallAnalysisCollection.get(analysisId);
  if (analysis) void hallAnalysisCollection.save({ ...analysis, summary });
}
