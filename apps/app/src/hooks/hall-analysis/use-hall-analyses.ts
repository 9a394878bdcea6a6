import { useMutation } from '@tanstack/react-query';
import { analyzeHall } from '@/api/generated/client';
import { useModels } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { useGroupRecords, useGroups, useNewestRecords, type NewestRecords } from '@/hooks/use-records';
import {
  getHallDayGroup,
  hallAnalysisCollection,
  saveHallSummary,
} from '@/stores/hall-analysis/hall-analyses';
import { createAnalysisRequest } from '@/utils/hall-analysis/create-analysis-request';
import { isSameHallDay, type HallAnalysis, type HallDay } from '@/utils/hall-analysis/hall-analysis';
import { sortNewestFirst } from '@/utils/sort-newest-first';

const DAYS_PER_STEP = 12;

/** Sorts by date, latest first. When two devices saved the same hall and date, the later analysis counts. */
function selectLatestPerDay(records: HallAnalysis[]): HallAnalysis[] {
  const analyses = sortNewestFirst(
    records,
    ({ date, hallId, createdAt }) => `${date} ${hallId} ${createdAt}`,
  );
  return analyses.filter((analysis, index) => index === 0 || !isSameHallDay(analysis, analyses[index - 1]));
}

/** Lists the saved analyses of all halls, latest date first. */
export function useHallAnalysisList(): NewestRecords<HallAnalysis> {
  const { records, loadMore } = useNewestRecords(hallAnalysisCollection, DAYS_PER_STEP);
  return { records: records && selectLatestPerDay(records), loadMore };
}

/** Returns a hall's latest `maxDayCount` analyses, or undefined while they are loading. */
export function useHallAnalyses(hallId: string | null, maxDayCount: number): HallAnalysis[] | undefined {
  const groups = useGroups(hallAnalysisCollection).filter(
    (group) => hallId !== null && group.endsWith(`/${hallId}`),
  );
  const records = useGroupRecords(hallAnalysisCollection, groups.slice(0, maxDayCount));
  return records && selectLatestPerDay(records);
}

export function useIsDaySaved(hallDay: HallDay | null): boolean {
  const groups = useGroups(hallAnalysisCollection);
  return hallDay !== null && groups.includes(getHallDayGroup(hallDay));
}

export type HallSummary = {
  text: string | null;
  requestSummary: () => void;
  isPending: boolean;
  error: Error | null;
};

export function useHallSummary(analysis: HallAnalysis): HallSummary {
  const language = useLanguage();
  const models = useModels();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { summary } = await analyzeHall(createAnalysisRequest(analysis, models, language));
      saveHallSummary(analysis.id, summary);
    },
  });
  return { text: analysis.summary, requestSummary: mutate, isPending, error };
}
