import type { HallRow } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { syncHallAnalyses } from '@/api/generated/client';
import {
  hallAnalysisSchema,
  isSameHallDay,
  packRows,
  type HallAnalysis,
  type HallDay,
} from '@/utils/hall-analysis/hall-analysis';
import type { HallReference } from '@/utils/halls/hall-reference';
import { RecordCollection } from '@/storage/record-collection';
import { registerSyncedCollection } from '@/sync/sync-registry';

export const hallAnalysisCollection = new RecordCollection({
  name: 'hall-analyses',
  scope: 'owner',
  schema: hallAnalysisSchema,
});

registerSyncedCollection({ collection: hallAnalysisCollection, sendRequest: syncHallAnalyses });

export function deleteHallAnalyses(hallDay: HallDay, retainedId?: string): void {
  for (const analysis of hallAnalysisCollection.getAll()) {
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
    if (isStored) deleteHallAnalyses(analysis, analysis.id);
  });
  return analysis;
}

export function saveHallSummary(analysisId: string, summary: string): void {
  const analysis = hallAnalysisCollection.get(analysisId);
  if (analysis) void hallAnalysisCollection.save({ ...analysis, summary });
}
