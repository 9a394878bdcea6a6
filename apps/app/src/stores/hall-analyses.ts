import type { HallRow } from '@rokuscope/shared';
import {
  getHallAnalysisId,
  hallAnalysisSchema,
  packRows,
  type HallAnalysis,
} from '@/utils/hall-analysis/hall-analysis';
import type { HallReference } from '@/utils/halls/hall-reference';
import { RecordCollection } from './storage/record-collection';

export const hallAnalysisCollection = new RecordCollection({
  name: 'hall-analyses',
  scope: 'owner',
  schema: hallAnalysisSchema,
});

/** Replaces any analysis of the same hall and date. */
export function saveHallAnalysis(hall: HallReference, date: string, rows: HallRow[]): HallAnalysis {
  const analysis: HallAnalysis = {
    id: getHallAnalysisId(hall.id, date),
    hallId: hall.id,
    hallName: hall.name,
    date,
    table: packRows(rows),
    summary: null,
    updatedAt: new Date().toISOString(),
  };
  void hallAnalysisCollection.save(analysis);
  return analysis;
}

/** Does nothing when `analysis` has been replaced or deleted since the summary was requested. */
export function saveHallSummary(analysis: HallAnalysis, summary: string): void {
  if (hallAnalysisCollection.get(analysis.id)?.updatedAt !== analysis.updatedAt) return;
  void hallAnalysisCollection.save({ ...analysis, summary, updatedAt: new Date().toISOString() });
}
