import { useMutation } from '@tanstack/react-query';
import { analyzeHall } from '@/api/generated/client';
import { useModels } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { useGroupRecords, useGroups } from '@/hooks/use-records';
import { hallAnalysisCollection, saveHallSummary } from '@/stores/hall-analysis/hall-analyses';
import { createAnalysisRequest } from '@/utils/hall-analysis/create-analysis-request';
import type { HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { getAnalysisGroup, listSavedDays, type SavedDay } from '@/utils/hall-analysis/saved-days';

/** Lists the saved days of all halls, newest first, without loading them. */
export function useSavedDays(): SavedDay[] {
  return listSavedDays(useGroups(hallAnalysisCollection));
}

/** Returns the newest analysis of each hall, newest first, or undefined while they are loading. */
export function useLatestAnalyses(): HallAnalysis[] | undefined {
  const savedDays = useSavedDays();
  const hallIds = [...new Set(savedDays.map(({ hallId }) => hallId))];
  const groups = hallIds.flatMap((hallId) => savedDays.find((day) => day.hallId === hallId)?.group ?? []);
  const records = useGroupRecords(hallAnalysisCollection, groups);
  return (
    records && groups.flatMap((group) => records.find((record) => getAnalysisGroup(record) === group) ?? [])
  );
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
