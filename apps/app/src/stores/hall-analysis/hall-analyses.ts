import type { HallRow } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { syncHallAnalyses } from '@/api/generated/client';
import { HallAnalysis as hallAnalysisSchema } from '@/api/generated/schemas';
import { RecordCollection } from '@/storage/record-collection';
import { CollectionSync } from '@/sync/collection-sync';
import {
  isSameHallDay,
  packRows,
  type HallAnalysis,
  type HallDay,
} from '@/utils/hall-analysis/hall-analysis';
import type { HallReference } from '@/utils/halls/hall-reference';

/** The groups sort by date, and list the saved days without loading their tables. */
export function getHallDayGroup({ hallId, date }: HallDay): string {
  return `${date}/${hallId}`;
}

export const hallAnalysisCollection = new RecordCollection<HallAnalysis>({
  name: 'hall-analyses',
  scope: 'owner',
  schema: hallAnalysisSchema,
  isSynced: true,
  getGroups: (analysis) => [getHallDayGroup(analysis)],
});

export const hallAnalysisSync = new CollectionSync({
  collection: hallAnalysisCollection,
  sendRequest: syncHallAnalyses,
});

export async function deleteHallAnalyses(hallDay: HallDay, retainedId?: string): Promise<void> {
  await hallAnalysisCollection.load({ groups: [getHallDayGroup(hallDay)] });
  for (const analysis of hallAnalysisCollection.listLoaded()) {
    if (isSameHallDay(analysis, hallDay) && analysis.id !== retainedId)
      void hallAnalysisCollection.remove(analysis.id);
  }
}

/** Replaces any analysis of the same hall and date, once the new one is in storage. */
export function saveHallAnalysis(hall: HallReference, date: string, rows: HallRow[]): HallAnalysis {
  const analysis: HallAnalysis = {
    id: randomUUID(),
    hallId: hall.id,
    hallName: hall.name,
    date,
    table: packRows(rows),
    summary: null,
    createdAt: new Date().toISOString(),
  };
  void hallAnalysisCollection.save(analysis).then((isStored) => {
    if (isStored) void deleteHallAnalyses(analysis, analysis.id);
  });
  return analysis;
}

export function saveHallSummary(analysisId: string, summary: string): void {
  const analysis = hallAnalysisCollection.get(analysisId);
  if (analysis) void hallAnalysisCollection.save({ ...analysis, summary });
}
