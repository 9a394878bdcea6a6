import { DAY_MS, type MachineModel } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { explainModel, listModels, type Explanation } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';

/** Returns the server's catalogue, or the bundled one until it has been fetched. */
export function useModels(): MachineModel[] {
  const { data } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => listModels(),
    staleTime: DAY_MS,
    retryOnMount: false,
  });
  return data?.items ?? (bundledModels as MachineModel[]);
}

export function useModel(modelId: string | null | undefined): MachineModel | undefined {
  return useModels().find((model) => model.id === modelId);
}

export function useExplanation(modelId: string): UseQueryResult<Explanation> {
  const lang = useLanguage();
  return useQuery({
    queryKey: ['explanation', modelId, lang],
    queryFn: () => explainModel({ modelId, lang }),
    // An automatic retry would double the timeout and count against the AI limits.
    retry: false,
  });
}
