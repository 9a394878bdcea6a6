import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';
import { isSameHallDay, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { useRecords } from '@/hooks/use-records';

/** Returns the saved analyses, latest date first. When two devices saved the same hall and date, the later one counts. */
export function useHallAnalyses(): HallAnalysis[] {
  const analyses = sortNewestFirst(
    useRecords(hallAnalysisCollection),
    ({ date, hallId, createdAt }) => `${date} ${hallId} ${createdAt}`,
  );
  return analyses.filter((analysis, index) => index === 0 || !isSameHallDay(analysis, analyses[index - 1]));
}
