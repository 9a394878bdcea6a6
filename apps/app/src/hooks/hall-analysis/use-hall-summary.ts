import { useMutation } from '@tanstack/react-query';
import { analyzeHall } from '@/api/generated/client';
import { saveHallSummary } from '@/stores/hall-analysis/hall-analyses';
import { createAnalysisRequest } from '@/utils/hall-analysis/create-analysis-request';
import type { HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { useLanguage } from '@/hooks/use-language';
import { useModels } from '@/hooks/models/use-models';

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
