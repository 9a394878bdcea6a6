import {
  fitHallDistribution,
  getModelMatcher,
  MAX_FORECAST_DAYS,
  summarizeHallDay,
  type MachineModel,
} from '@rokuscope/shared';
import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';
import { unpackRows } from '@/utils/hall-analysis/hall-analysis';
import { getCacheVersion } from '@/utils/hall-analysis/history/cache-version';
import type { HistoryDay, LoadedHistory } from '@/utils/hall-analysis/history/history-day';
import { getAnalysisGroup, listSavedDays, parseAnalysisGroup } from '@/utils/hall-analysis/saved-days';
import { hashValue } from '@/utils/hash-value';
import { runInSlices, yieldToEventLoop } from '@/utils/run-in-slices';
import { hallAnalysisCollection } from './hall-analyses';

/**
 * The id is the analysis's group key. `day` is not validated, because it is read only when `cacheVersion` equals the
 * current version.
 */
export const dayTotalsCollection = new RecordCollection({
  name: 'hall-day-totals',
  scope: 'owner',
  schema: z.object({ id: z.string(), cacheVersion: z.number(), day: z.custom<HistoryDay>() }),
  getGroups: ({ id }) => [id],
});

/** The id is the hall id. `inputHash` is a hash of the cache version and the group keys of the fitted days. */
export const hallFitCollection = new RecordCollection({
  name: 'hall-fits',
  scope: 'owner',
  schema: z.object({ id: z.string(), inputHash: z.number(), shares: z.array(z.number()).nullable() }),
});

/**
 * Returns the group keys of each hall's newest MAX_FORECAST_DAYS + 1 days. The extra day is needed when the
 * forecast's target date is itself saved, because a forecast uses only earlier days.
 */
function listCacheableGroups(): Set<string> {
  const dayCounts = new Map<string, number>();
  const groups = new Set<string>();
  for (const { hallId, group } of listSavedDays(hallAnalysisCollection.listGroups())) {
    const dayCount = (dayCounts.get(hallId) ?? 0) + 1;
    dayCounts.set(hallId, dayCount);
    if (dayCount <= MAX_FORECAST_DAYS + 1) groups.add(group);
  }
  return groups;
}

/** Removes the totals of days that were deleted, were replaced or have become too old for a forecast. */
export async function pruneHistoryCache(): Promise<void> {
  const cacheableGroups = listCacheableGroups();
  const groups = dayTotalsCollection.listGroups().filter((group) => !cacheableGroups.has(group));
  await dayTotalsCollection.load({ groups });
  for (const group of groups) void dayTotalsCollection.remove(group);
}

async function buildDay(group: string, models: MachineModel[]): Promise<HistoryDay | undefined> {
  await hallAnalysisCollection.load({ groups: [group] });
  await yieldToEventLoop();
  const analysis = hallAnalysisCollection.listLoaded().find((record) => getAnalysisGroup(record) === group);
  if (!analysis) return undefined;

  const totals = summarizeHallDay(analysis.date, unpackRows(analysis.table), getModelMatcher(models));
  const day = { ...totals, analysisId: analysis.id };
  if (listCacheableGroups().has(group))
    void dayTotalsCollection.save({ id: group, cacheVersion: getCacheVersion(models), day });
  return day;
}

async function getOrFitShares(
  groups: string[],
  days: HistoryDay[],
  models: MachineModel[],
): Promise<number[] | null> {
  const { hallId } = parseAnalysisGroup(groups[0]);
  const inputHash = hashValue([getCacheVersion(models), ...groups.slice(0, MAX_FORECAST_DAYS)]);
  const cachedFit = hallFitCollection.get(hallId);
  if (cachedFit?.inputHash === inputHash) return cachedFit.shares;

  const fit = await runInSlices(fitHallDistribution(days.slice(0, MAX_FORECAST_DAYS), models));
  const shares = fit?.shares ?? null;
  void hallFitCollection.save({ id: hallId, inputHash, shares });
  return shares;
}

/**
 * Returns the totals of one hall's `groups`, which are newest first. It loads a day's table only when its totals are
 * not cached, and yields to the event loop for each such day. Resolves to undefined once `signal` is aborted.
 */
export async function loadHallHistory(
  groups: string[],
  models: MachineModel[],
  signal?: AbortSignal,
): Promise<LoadedHistory | undefined> {
  await dayTotalsCollection.load({ groups });
  const days: HistoryDay[] = [];
  for (const group of groups) {
    const cached = dayTotalsCollection.get(group);
    const day = cached?.cacheVersion === getCacheVersion(models) ? cached.day : await buildDay(group, models);
    if (signal?.aborted) return undefined;
    if (day) days.push(day);
  }
  const hallSettingDistribution = days.length === 0 ? null : await getOrFitShares(groups, days, models);
  await pruneHistoryCache();
  return signal?.aborted ? undefined : { days, hallSettingDistribution };
}
